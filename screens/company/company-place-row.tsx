import { useNavigation } from '@react-navigation/native';

import { LinkRow } from '@/components/ui/rows';
import type { CompanyPlace } from '@/core/model/company';

export function CompanyPlaceRow({ place }: { place: CompanyPlace }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="restaurant"
      tone="lunch"
      label={place.name}
      detail={place.note || undefined}
      onPress={() => navigation.navigate('CompanyPlace', place)}
    />
  );
}
