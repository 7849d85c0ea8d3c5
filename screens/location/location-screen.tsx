import { PlaceSummary } from '@/components/location/place-summary';
import { SOURCE_ICONS } from '@/components/location/sources';
import { PlaceMap } from '@/components/map/place-map';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldNote } from '@/components/ui/field-note';
import { Column } from '@/components/ui/layout';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { describeAge } from '@/core/location/wording';
import { useNow } from '@/domains/app/useNow';
import { useCompany } from '@/domains/company/useCompany';
import { usePlaceName } from '@/domains/location/places';
import { useSourceSwitch } from '@/domains/location/useSourceSwitch';
import { useOwnLocation } from '@/domains/location/useOwnLocation';
import type { ScreenProps } from '@/navigation/routes';

import { OfficeRows } from './office-rows';
import { ProblemBanner } from './problem-banner';
import { SharedOffices } from './shared-offices';

const SOURCES = [
  { value: 'manual', label: 'Pinned', icon: SOURCE_ICONS.manual },
  { value: 'gps', label: 'Follow my phone', icon: SOURCE_ICONS.gps },
] as const;

const HINTS = {
  manual: 'Your location stays here, wherever you open Noonish.',
  gps: 'Your location moves to wherever you open Noonish. Open slots move with it, and matches stay as they are.',
};

export function LocationScreen({ navigation }: ScreenProps<'Spot'>) {
  const location = useOwnLocation();
  const now = useNow();
  const { title } = usePlaceName(location.position);
  const offices = useCompany().data?.offices ?? [];
  const { switchTo, isPending, problem } = useSourceSwitch();

  return (
    <Screen
      footer={
        <Button
          label="Pick another location"
          icon="map"
          onPress={() => navigation.navigate('LocationPicker')}
        />
      }
    >
      <Card>
        <PlaceMap position={location.position} height={180} />
        <PlaceSummary
          icon={SOURCE_ICONS[location.source]}
          title={title}
          detail={isPending ? 'Updating…' : describeAge(location, now)}
        />
      </Card>
      <Column gap="sm">
        <SegmentedControl
          label="Your location"
          options={SOURCES}
          value={location.source}
          onChange={switchTo}
        />
        {problem ? (
          <ProblemBanner
            problem={problem}
            advice="Your location stays where it is."
            onBackFromSettings={() => switchTo('gps')}
          />
        ) : (
          <FieldNote hint={HINTS[location.source]} />
        )}
      </Column>
      {offices.length > 0 && <OfficeRows offices={offices} />}
      <SharedOffices offices={offices} />
      <RowGroup>
        <LinkRow
          icon="eye-off"
          tone="coffee"
          label="Nobody sees your location"
          detail="How Noonish keeps it private"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Screen>
  );
}
