import { StyleSheet } from 'react-native';

import { tint, type Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { maxTextScale, radius, space } from '@/constants/tokens';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A state or a tag. Unlike a chip, it can't be tapped. */
export function Pill({ label, tone = 'muted', icon }: Props) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="smallStrong" tone={tone} maxFontSizeMultiplier={maxTextScale.tight}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
