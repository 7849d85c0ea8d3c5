import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { tint, type Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';

import { Icon, type IconName } from './icon';

const WIDTH = 184;
const HEIGHT = 136;

/** A drawing of a plate in the sun, with an icon on it. */
export function Drawing({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const colors = useColors();
  const line = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={126} cy={34} r={17} fill={colors.sun} />
        <Path d="M126 9V3M144 16l4-4M151 34h6M108 16l-4-4" stroke={colors.sun} {...line} />
        <Circle cx={92} cy={80} r={56} fill={colors.page} />
        <Circle cx={92} cy={80} r={52} fill={tint(colors[tone], 0.16)} />
        <Circle cx={92} cy={80} r={37} fill={colors.page} />
        <Path
          d="M12 54v16a8 8 0 0 0 16 0V54M20 54v62M168 116V54c-8 6-11 18-11 32h11"
          stroke={tint(colors[tone], 0.45)}
          {...line}
        />
      </Svg>
      <View style={styles.plate}>
        <Icon name={icon} tone={tone} size={34} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    top: 24,
    width: WIDTH,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
