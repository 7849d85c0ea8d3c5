import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { typography } from '@/constants/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone | 'onFill';
  centered?: boolean;
};

// A headline is large already. At twice the size its words would break in the middle.
const HEADLINE_MAX_SCALE = 1.25;

const WITHIN_PARENT = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? HEADLINE_MAX_SCALE : 2}
      style={[
        typography[variant],
        WITHIN_PARENT,
        { color: colors[tone] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
