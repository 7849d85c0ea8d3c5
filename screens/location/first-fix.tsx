import { useNavigation } from '@react-navigation/native';

import { PlaceSummary } from '@/components/location/place-summary';
import { PlaceMap } from '@/components/map/place-map';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import type { Position } from '@/core/geo/position';
import { usePlaceName } from '@/domains/location/places';
import { useSaveLocation } from '@/domains/location/useOwnLocation';
import { SetupBar } from '@/screens/session/setup-bar';

/** People often sign up at home, so the first fix becomes the location only when they say so. */
export function FirstFix({ position }: { position: Position }) {
  const navigation = useNavigation();
  const { title, area } = usePlaceName(position);
  const save = useSaveLocation();
  const pin = () => save.run({ position, source: 'manual' });

  return (
    <Screen
      edges={['top', 'bottom']}
      footer={<Button label="Yes, pin it here" pending={save.isPending} onPress={pin} />}
    >
      <SetupBar step={2} />
      <Heading eyebrow="Your location" title="Is this where you work?" />
      <Card>
        <PlaceMap position={position} height={200} />
        <PlaceSummary title={title} detail={area} />
      </Card>
      <RowGroup>
        <LinkRow
          icon="map"
          label="Pick another location"
          detail="If you aren’t at work right now."
          onPress={() => navigation.navigate('LocationPicker', { start: position })}
        />
        <LinkRow
          icon="navigate"
          label="Follow my phone"
          detail="Match wherever you open Noonish."
          onPress={() => save.run({ position, source: 'gps' })}
        />
      </RowGroup>
    </Screen>
  );
}
