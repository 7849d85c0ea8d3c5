import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import type { Position } from '@/core/geo/position';
import type { MapResult } from '@/core/map/search';

const ICONS: Record<MapResult['kind'], IconName> = {
  address: 'location',
  street: 'trail-sign',
  station: 'train',
  district: 'map',
  park: 'leaf',
  water: 'water',
  landmark: 'business',
  food: 'restaurant',
};

type Props = { places: MapResult[]; onChoose: (position: Position) => void };

export function PlaceResults({ places, onChoose }: Props) {
  if (places.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="Not on our maps"
        message="Press and hold your office in any maps app, copy its coordinates and paste them here."
      />
    );
  }
  return (
    <RowGroup>
      {places.map(({ id, kind, name, detail, position }) => (
        <LinkRow
          key={id}
          icon={ICONS[kind]}
          label={name}
          detail={detail}
          onPress={() => onChoose(position)}
        />
      ))}
    </RowGroup>
  );
}
