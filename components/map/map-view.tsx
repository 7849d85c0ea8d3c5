import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { METRES_PER_POINT, metresPerPointOf, panned, zoomed, type Size } from '@/core/map/camera';
import type { Cover } from '@/core/map/labels';

import { MapFrame } from './map-frame';
import { isUnderPin, MapPin } from './map-pin';
import { MovingMap } from './moving-map';
import { MARGIN, useMapCamera, type MapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

/** With a screen reader, these stand in for dragging the map by so many points. */
const NUDGES = [
  { name: 'north', label: 'Move the pin north', x: 0, y: 40 },
  { name: 'east', label: 'Move the pin east', x: -40, y: 0 },
  { name: 'south', label: 'Move the pin south', x: 0, y: -40 },
  { name: 'west', label: 'Move the pin west', x: 40, y: 0 },
];

/** Buttons float in both bottom corners. */
const CORNER = { width: 64, height: 136 };

const isUnderButtons: Cover = ({ x, y }, { width, height }) =>
  Math.min(x, width - x) < CORNER.width && height - y < CORNER.height;

const isCovered: Cover = (point, size) => isUnderPin(point, size) || isUnderButtons(point, size);

function DraggableMap({ camera, size }: { camera: MapCamera; size: Size }) {
  const gestures = useMapGestures(camera, size);
  const { live, drawn, rested } = camera;
  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <MovingMap
          live={live}
          camera={drawn}
          ringsAround={rested}
          size={size}
          margin={MARGIN}
          isCovered={isCovered}
        />
      </View>
    </GestureDetector>
  );
}

type Props = {
  /** A new value moves the map there. */
  center: Position;
  /** How near the map looks at a new `center`. */
  metresPerPoint?: number;
  /** Called when the member has moved the map and lets go of it. */
  onCenterChange: (center: Position) => void;
};

/** A map that moves under a pin. It fills its parent. */
export function MapView({
  center,
  metresPerPoint = METRES_PER_POINT.street,
  onCenterChange,
}: Props) {
  const camera = useMapCamera(center, metresPerPoint, onCenterChange);
  const zoomBy = (factor: number) =>
    camera.glideTo(zoomed(camera.live.get(), factor, { x: 0, y: 0 }));

  function nudge({ nativeEvent }: AccessibilityActionEvent) {
    const by = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (by) camera.glideTo(panned(camera.live.get(), by));
  }

  return (
    <Column fill>
      <MapFrame
        aria-label="Map with a pin in the middle"
        accessibilityActions={NUDGES.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={nudge}
        metresPerPoint={metresPerPointOf(camera.drawn)}
        style={styles.map}
      >
        {(size) => (
          <>
            <DraggableMap camera={camera} size={size} />
            <MapPin />
          </>
        )}
      </MapFrame>
      <Column gap="sm" style={styles.zoom}>
        <IconButton variant="outline" icon="add" label="Zoom in" onPress={() => zoomBy(2)} />
        <IconButton variant="outline" icon="remove" label="Zoom out" onPress={() => zoomBy(0.5)} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  zoom: { position: 'absolute', right: space.md, bottom: space.xxl },
});
