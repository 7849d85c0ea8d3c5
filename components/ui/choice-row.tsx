import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { InfoRow, LinkRow, RowGroup } from './rows';
import { Sheet } from './sheet';
import { Touchable } from './touchable';

export type Choice<Value> = { value: Value; label: string; detail?: string; icon: IconName };

type Props<Value> = {
  label: string;
  options: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown beneath the options. */
  renderFooter?: (close: () => void) => ReactNode;
};

/** A row that shows its value, and opens a sheet with the options. */
export function ChoiceRow<Value>({ label, options, value, onChange, renderFooter }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const close = () => setOpen(false);

  function choose(option: Choice<Value>) {
    onChange(option.value);
    close();
  }

  return (
    <>
      <LinkRow
        icon={chosen?.icon}
        label={label}
        detail={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={close}>
          <View role="radiogroup" aria-label={label}>
            <RowGroup>
              {options.map((option) => (
                <Touchable
                  key={String(option.value)}
                  role="radio"
                  aria-label={option.label}
                  accessibilityHint={option.detail}
                  aria-checked={option === chosen}
                  onPress={() => choose(option)}
                >
                  <InfoRow icon={option.icon} label={option.label} detail={option.detail}>
                    <Icon
                      name={option === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                      tone={option === chosen ? 'primary' : 'muted'}
                      size={24}
                    />
                  </InfoRow>
                </Touchable>
              ))}
            </RowGroup>
          </View>
          {renderFooter?.(close)}
        </Sheet>
      )}
    </>
  );
}
