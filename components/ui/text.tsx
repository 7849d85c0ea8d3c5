import { createContext, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { maxTextScale, typography } from '@/constants/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone | 'onFill' | 'onSun';
  centered?: boolean;
};

/** How far the text inside it grows with the phone's setting. */
export const TextScaleContext = createContext<keyof typeof maxTextScale>('usual');

const WITHIN_PARENT = { flexShrink: 1, minWidth: 0, maxWidth: '100%' } as const;

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: Props) {
  const colors = useColors();
  const maxScale = use(TextScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxTextScale[variant === 'display' ? 'headline' : maxScale]}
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
