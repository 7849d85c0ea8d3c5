import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { tint } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { maxTextScale, radius, space, TOUCH_TARGET } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_TONES = {
  filled: 'onFill',
  tinted: 'primary',
  outline: 'text',
  danger: 'danger',
  plain: 'primary',
} as const;

/** A button as other parts take it in their props. */
export type Action = { label: string; onPress: () => void; pending?: boolean };

type Props = Action & {
  variant?: keyof typeof LABEL_TONES;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone doesn't say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  pending,
  variant = 'filled',
  icon,
  compact,
  disabled,
  spokenLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = LABEL_TONES[variant];

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {pending && <ActivityIndicator color={colors[tone]} />}
      {icon && !pending && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />}
      <Text
        variant={compact ? 'calloutStrong' : 'label'}
        tone={tone}
        centered
        {...(compact && { maxFontSizeMultiplier: maxTextScale.tight })}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
  filled: { backgroundColor: colors.primary },
  tinted: { backgroundColor: tint(colors.primary) },
  outline: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: tint(colors.danger, 0.5) },
  plain: {},
}));
