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
import { useSpot } from '@/domains/location/useSpot';
import type { ScreenProps } from '@/navigation/routes';

import { OfficeRows } from './office-rows';
import { ProblemBanner } from './problem-banner';

const SOURCES = [
  { value: 'manual', label: 'Pinned', icon: SOURCE_ICONS.manual },
  { value: 'gps', label: 'Follow my phone', icon: SOURCE_ICONS.gps },
] as const;

const HINTS = {
  manual: 'Your spot stays here, wherever you open Noonish.',
  gps: 'Your spot moves to wherever you open Noonish. Open slots move with it, and matches stay as they are.',
};

export function SpotScreen({ navigation }: ScreenProps<'Spot'>) {
  const spot = useSpot();
  const now = useNow();
  const { title } = usePlaceName(spot.position);
  const offices = useCompany().data?.offices ?? [];
  const { switchTo, isPending, problem } = useSourceSwitch();

  return (
    <Screen
      footer={
        <Button
          label="Pick another spot"
          icon="map"
          onPress={() => navigation.navigate('SpotPicker')}
        />
      }
    >
      <Card>
        <PlaceMap position={spot.position} height={180} />
        <PlaceSummary
          icon={SOURCE_ICONS[spot.source]}
          title={title}
          detail={isPending ? 'Updating…' : describeAge(spot, now)}
        />
      </Card>
      <Column gap="sm">
        <SegmentedControl
          label="Your spot"
          options={SOURCES}
          value={spot.source}
          onChange={switchTo}
        />
        {problem ? (
          <ProblemBanner
            problem={problem}
            advice="Your spot stays where it is."
            onBackFromSettings={() => switchTo('gps')}
          />
        ) : (
          <FieldNote hint={HINTS[spot.source]} />
        )}
      </Column>
      {offices.length > 0 && <OfficeRows offices={offices} />}
      <RowGroup>
        <LinkRow
          icon="eye-off"
          tone="coffee"
          label="Nobody sees your spot"
          detail="How Noonish keeps it private"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Screen>
  );
}
