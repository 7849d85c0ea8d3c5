import Ionicons from '@expo/vector-icons/Ionicons';

import type { Colors } from '@/constants/palette';
import { useColors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: keyof Colors };

/** Hidden from screen readers: the text or the control around it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: Props) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
