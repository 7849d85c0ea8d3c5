import type { StyleProp, ViewStyle } from 'react-native';

import { themedStyles } from '@/constants/theme';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** With this the chip is a checkbox, and without it a button. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  selected,
  icon,
  disabled,
  spokenLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={spokenLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'onFill' : 'primary'} />}
      <Text variant="calloutStrong" tone={selected ? 'onFill' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
