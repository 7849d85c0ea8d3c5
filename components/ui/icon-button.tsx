import { themedStyles } from '@/constants/theme';
import { radius, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} tone={variant === 'filled' ? 'onFill' : 'text'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  filled: { backgroundColor: colors.primary },
}));
