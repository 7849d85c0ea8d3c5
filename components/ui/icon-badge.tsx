import { StyleSheet, View } from 'react-native';

import { tint, type Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted tile, to lead a row or a card. */
export function IconBadge({ icon, tone = 'primary', size = 40 }: Props) {
  const backgroundColor = tint(useColors()[tone]);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} tone={tone} size={size * 0.52} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
