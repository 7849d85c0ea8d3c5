import { mapValues } from 'es-toolkit';
import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { palettes, type Colors, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[use(SchemeContext)];
}

/** Builds a component's styles once for each theme, and returns the hook that picks them. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
) {
  const styles = mapValues(palettes, build);
  return function useStyles(): Styles {
    return styles[use(SchemeContext)];
  };
}
