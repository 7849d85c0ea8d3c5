import { ActivityIndicator } from 'react-native';

import { themedStyles, useColors } from '@/constants/theme';
import { radius, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  disabled?: boolean;
  pending?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'plain', disabled, pending }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = variant === 'filled' ? 'onFill' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      onPress={onPress}
      disabled={disabled || pending}
      style={[styles.button, styles[variant]]}
    >
      {pending ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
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
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  filled: { backgroundColor: colors.primary },
}));
