import Slider from '@react-native-community/slider';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { regions } from '@/assets/maps';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { useInputListener } from '@/components/ui/inputListener';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { tint } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { TOUCH_TARGET } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { describePlacesToEat, describeRadius, nearestStep } from '@/core/map/radius';
import { RADIUS_STEPS_M } from '@/core/model/slot';

import { RadiusMap } from './radius-map';

type Props = { center: Position; radiusM: number; onChange: (radiusM: number) => void };

export function RadiusControl({ center, radiusM, onChange }: Props) {
  const colors = useColors();
  const noteInput = useInputListener();
  const { lat, lng } = center;
  const step = nearestStep(radiusM);
  const reach = describeRadius(radiusM);
  const placesToEat = useMemo(
    () => describePlacesToEat(regions, { lat, lng }, radiusM),
    [lat, lng, radiusM],
  );

  function choose(chosenStep: number) {
    const chosenM = RADIUS_STEPS_M[chosenStep];
    if (chosenM === undefined || chosenStep === step) return;
    playHaptic('tick');
    noteInput();
    onChange(chosenM);
  }

  return (
    <Column gap="xs">
      <RadiusMap center={center} radiusM={radiusM} />
      {/* The native slider would speak its step as a percentage, so this speaks for it. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Matching radius"
        aria-valuetext={`${reach}. ${placesToEat}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(nativeEvent.actionName === 'increment' ? step + 1 : step - 1)
        }
      >
        <Slider
          testID="radius-slider"
          importantForAccessibility="no"
          value={step}
          onValueChange={choose}
          step={1}
          maximumValue={RADIUS_STEPS_M.length - 1}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={tint(colors.muted, 0.35)}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
      <Text variant="label">{reach}</Text>
      <Row>
        <Icon name="restaurant-outline" size={16} tone="muted" />
        <Text variant="callout" tone="muted">
          {placesToEat}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET } });
