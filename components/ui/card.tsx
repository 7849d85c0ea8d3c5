import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';

import { Touchable } from './touchable';

type Props = {
  children: ReactNode;
  hero?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, hero, onPress, style }: Props) {
  const styles = useStyles();
  const look = [styles.card, hero && styles.hero, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  hero: { gap: space.lg, padding: space.gutter, borderRadius: radius.hero },
}));
