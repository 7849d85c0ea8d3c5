import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocateButton } from '@/components/location/locate-button';
import { OfficeChips } from '@/components/location/office-chips';
import { PlaceResults } from '@/components/location/place-results';
import { PlaceSummary } from '@/components/location/place-summary';
import { MapView } from '@/components/map/map-view';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/constants/tokens';
import type { Position } from '@/core/geo/position';
import { exactPin, pinAt, type Pin } from '@/core/location/pin';
import type { Office } from '@/core/model/company';
import { usePlaceName } from '@/domains/location/places';
import { usePositionPicker, type PickerStart } from '@/domains/location/usePositionPicker';

import { ProblemBanner } from './problem-banner';

type Props = PickerStart & {
  offices?: Office[];
  confirmLabel: string;
  pending?: boolean;
  onPick: (position: Position, precision: { isRough: boolean }) => void;
  /** Called whenever the member moves the pin. */
  onMove?: () => void;
  /** Shown above the button, such as a field for the place's name. */
  children?: ReactNode;
};

function PinSummary({
  pin: { position, precision },
  hasOffices,
}: {
  pin: Pin;
  hasOffices: boolean;
}) {
  const advice = hasOffices
    ? 'Tap an office, search, or move the map.'
    : 'Search, or move the map.';
  const { title, area } = usePlaceName(position);
  const summary = {
    unset: { icon: 'search', title: 'No place chosen yet', detail: advice },
    rough: { icon: 'earth', title, detail: `${area} · Not exact` },
    exact: { icon: 'location', title, detail: area },
  } as const;
  useAnnouncement(summary[precision].title);
  return <PlaceSummary {...summary[precision]} />;
}

/** A whole screen: a map under a pin, which search, pasted coordinates and the phone can move. */
export function PositionPicker({
  offices,
  confirmLabel,
  pending,
  onPick,
  onMove,
  children,
  ...opening
}: Props) {
  const picker = usePositionPicker(opening, onMove);
  const { pin, search, locate, jumpTo } = picker;
  const { found } = search;

  const footer = found ? (
    <Button label="Back to the map" icon="map" variant="tinted" onPress={search.close} />
  ) : (
    <Column gap="md">
      <PinSummary pin={pin} hasOffices={Boolean(offices?.length)} />
      {children}
      <Button
        label={confirmLabel}
        pending={pending}
        disabled={pin.precision === 'unset'}
        onPress={() => onPick(pin.position, { isRough: pin.precision === 'rough' })}
      />
    </Column>
  );

  return (
    <Screen footer={footer}>
      <Field
        label="Search or paste"
        placeholder="Town, address or map link"
        value={search.query}
        onChangeText={search.setQuery}
        onSubmitEditing={search.submit}
        error={found?.error}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {found && !found.error && (
        <PlaceResults places={found.places} onChoose={(place) => jumpTo(pinAt(place))} />
      )}
      {!found && picker.problem && (
        <ProblemBanner
          problem={picker.problem}
          advice="Search or move the map instead."
          onBackFromSettings={locate.run}
        />
      )}
      {!found && (
        <View style={styles.map}>
          <MapView
            center={pin.position}
            metresPerPoint={pin.metresPerPoint}
            onCenterChange={picker.dragTo}
          />
          {offices && (
            <OfficeChips offices={offices} onChoose={(office) => jumpTo(exactPin(office))} />
          )}
          <LocateButton pending={locate.isPending} onPress={locate.run} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Runs out to the screen's sides and down to the footer.
  map: { flex: 1, minHeight: 220, margin: -space.gutter, marginTop: -space.sm },
});
