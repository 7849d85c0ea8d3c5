import { useNavigation } from '@react-navigation/native';

import { SOURCE_ICONS } from '@/components/location/sources';
import { LinkRow } from '@/components/ui/rows';
import { SOURCE_NAMES } from '@/core/location/wording';
import { usePlaceName } from '@/domains/location/places';
import { useSpot } from '@/domains/location/useSpot';

export function SpotRow() {
  const navigation = useNavigation();
  const { position, source } = useSpot();
  const { title } = usePlaceName(position);

  return (
    <LinkRow
      icon={SOURCE_ICONS[source]}
      label="Your spot"
      detail={`${title} · ${SOURCE_NAMES[source]}`}
      onPress={() => navigation.navigate('Spot')}
    />
  );
}
