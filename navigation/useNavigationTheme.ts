import { DefaultTheme, type Theme } from '@react-navigation/native';
import { use, useMemo } from 'react';

import { palettes } from '@/constants/palette';
import { SchemeContext } from '@/constants/theme';

export function useNavigationTheme(): Theme {
  const scheme = use(SchemeContext);
  return useMemo(() => {
    const { primary, page, text, border, danger } = palettes[scheme];
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary, text, border, background: page, card: page, notification: danger },
    };
  }, [scheme]);
}
