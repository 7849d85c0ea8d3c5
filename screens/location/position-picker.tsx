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
import type { LocationProblem } from '@/core/location/fix';
import type { Office } from '@/core/model/company';
import { usePlaceName } from '@/domains/location/places';
import { usePositionPicker } from '@/domains/location/usePositionPicker';

import { ProblemBanner } from './problem-banner';

type Props = {
  start?: Position;
  /** Why the phone couldn't give the position itself. */
  problem?: LocationProblem;
  offices?: Office[];
  confirmLabel: string;
  pending?: boolean;
  onPick: (position: Position) => void;
  /** Shown above the button, such as a field for the place's name. */
  children?: ReactNode;
};

/** A whole screen: a map under a pin, which search, pasted coordinates and the phone can move. */
export function PositionPicker({
  start,
  problem,
  offices,
  confirmLabel,
  pending,
  onPick,
  children,
}: Props) {
  const picker = usePositionPicker(start, problem);
  const { position, found, locate } = picker;
  const { title, area } = usePlaceName(position);
  useAnnouncement(title);

  const backToMap = () => picker.jumpTo(position);
  const footer = found ? (
    <Button label="Back to the map" icon="map" variant="tinted" onPress={backToMap} />
  ) : (
    <Column gap="md">
      <PlaceSummary title={title} detail={area} />
      {children}
      <Button label={confirmLabel} pending={pending} onPress={() => onPick(position)} />
    </Column>
  );

  return (
    <Screen footer={footer}>
      <Field
        label="Search or paste"
        placeholder="Address, place or coordinates"
        hint="Not on this map? Paste from any maps app."
        value={picker.query}
        onChangeText={picker.setQuery}
        onSubmitEditing={() => found?.places[0] && picker.jumpTo(found.places[0].position)}
        error={found?.error}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {found && !found.error && <PlaceResults places={found.places} onChoose={picker.jumpTo} />}
      {!found && picker.problem && (
        <ProblemBanner
          problem={picker.problem}
          advice="Search or move the map instead."
          onBackFromSettings={locate.run}
        />
      )}
      {!found && (
        <View style={styles.map}>
          <MapView center={position} onCenterChange={picker.setPosition} />
          {offices && <OfficeChips offices={offices} onChoose={picker.jumpTo} />}
          <LocateButton pending={locate.isPending} onPress={locate.run} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Runs out to the screen's sides and down to the footer.
  map: { flex: 1, minHeight: 280, margin: -space.gutter, marginTop: -space.sm },
});
