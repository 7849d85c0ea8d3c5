import { useNavigation } from '@react-navigation/native';

import { SOURCE_ICONS } from '@/components/location/sources';
import { LinkRow } from '@/components/ui/rows';
import { SOURCE_NAMES } from '@/core/location/wording';
import { usePlaceName } from '@/domains/location/places';
import { useOwnLocation } from '@/domains/location/useOwnLocation';

export function LocationRow() {
  const navigation = useNavigation();
  const { position, source } = useOwnLocation();
  const { title } = usePlaceName(position);

  return (
    <LinkRow
      icon={SOURCE_ICONS[source]}
      label="Your location"
      detail={`${title} · ${SOURCE_NAMES[source]}`}
      onPress={() => navigation.navigate('Spot')}
    />
  );
}
