import { View } from 'react-native';

import { fillOf, type Tone } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { space, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const fill = fillOf(option.tone ?? 'primary');
        const tone = isChosen ? fill.foreground : 'muted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: colors[fill.background] }]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="calloutStrong" tone={tone} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // With large text the segments wrap onto further lines.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: TOUCH_TARGET / 2 + space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
}));
