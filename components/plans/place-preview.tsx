import { PlaceMap } from '@/components/map/place-map';
import { Button, type Action } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIs24Hour } from '@/constants/clock';
import type { CalendarDate, ClockTime } from '@/core/time/types';
import type { CompanyOption, VenueOption } from '@/core/venues/options';
import {
  describeCategory,
  describeDataAge,
  describeHours,
  describeWalk,
  DIET_NAMES,
  titleOf,
} from '@/core/venues/wording';

type Meal = { date: CalendarDate; time: ClockTime };

function Fact({ icon, text, isWarning }: { icon: IconName; text: string; isWarning?: boolean }) {
  if (!text) return null;
  return (
    <Row gap="md">
      <Icon name={icon} size={18} tone={isWarning ? 'danger' : 'muted'} />
      <Text variant="callout" tone={isWarning ? 'danger' : 'text'}>
        {text}
      </Text>
    </Row>
  );
}

function VenueFacts({ venue, meal }: { venue: VenueOption; meal: Meal }) {
  const hours = describeHours(venue, meal, useIs24Hour());
  return (
    <>
      <Fact icon="time-outline" text={hours} isWarning={venue.isClosed} />
      <Fact icon="restaurant-outline" text={describeCategory(venue)} />
      <Fact icon="leaf-outline" text={venue.diets.map((diet) => DIET_NAMES[diet]).join(', ')} />
      <Fact icon="location-outline" text={venue.address ?? ''} />
      <Text variant="small" tone="muted">
        {describeDataAge(venue)}
      </Text>
    </>
  );
}

function CompanyFacts({ place }: { place: CompanyOption }) {
  return (
    <>
      <Fact icon="business-outline" text={place.office.name} />
      <Fact icon="people-outline" text={place.note && `Where to meet: ${place.note}`} />
    </>
  );
}

type Props = {
  place: VenueOption | CompanyOption;
  meal: Meal;
  suggest: Omit<Action, 'label'>;
  onOpenWebsite: (url: string) => void;
  onClose: () => void;
};

export function PlacePreview({ place, meal, suggest, onOpenWebsite, onClose }: Props) {
  const isVenue = place.source === 'map';
  const website = isVenue && place.website;

  return (
    <Sheet title={titleOf(place)} onClose={onClose}>
      <PlaceMap position={isVenue ? place : place.office} height={156} />
      <Column gap="md">
        <Fact icon="walk" text={describeWalk(place.distanceM)} />
        {isVenue ? <VenueFacts venue={place} meal={meal} /> : <CompanyFacts place={place} />}
      </Column>
      <Column gap="sm">
        <Button label="Suggest this place" {...suggest} />
        {website && (
          <Button
            label="Open its website"
            icon="open-outline"
            variant="plain"
            compact
            onPress={() => onOpenWebsite(website)}
          />
        )}
      </Column>
    </Sheet>
  );
}
