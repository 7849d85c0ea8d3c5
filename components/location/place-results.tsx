import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { MapResult } from '@/core/map/search';

const ICONS: Record<MapResult['kind'], IconName> = {
  town: 'earth',
  address: 'location',
  street: 'trail-sign',
  station: 'train',
  district: 'map',
  park: 'leaf',
  water: 'water',
  landmark: 'business',
  food: 'restaurant',
};

type Props = { places: MapResult[]; onChoose: (place: MapResult) => void };

export function PlaceResults({ places, onChoose }: Props) {
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Nothing found yet"
        message="Try the English name of your town or district, or paste a link from any maps app."
      />
    );
  }
  return (
    <Column gap="sm">
      <RowGroup>
        {places.map((place) => (
          <LinkRow
            key={place.id}
            icon={ICONS[place.kind]}
            label={place.name}
            detail={place.detail}
            onPress={() => onChoose(place)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="muted">
        Places © OpenStreetMap contributors and GeoNames.
      </Text>
    </Column>
  );
}
