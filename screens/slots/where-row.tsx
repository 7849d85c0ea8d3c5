import { useNavigation } from '@react-navigation/native';

import { SOURCE_ICONS } from '@/components/location/sources';
import { Button } from '@/components/ui/button';
import { ChoiceRow, type Choice } from '@/components/ui/choice-row';
import { Column } from '@/components/ui/layout';
import { SOURCE_NAMES } from '@/core/location/wording';
import { useOwnLocation } from '@/domains/location/useOwnLocation';
import { usePlaceChoice } from '@/domains/slots/usePlaceChoice';

type Props = { placeId: string | null; onChange: (placeId: string | null) => void };

export function WhereRow({ placeId, onChange }: Props) {
  const navigation = useNavigation();
  const { source } = useOwnLocation();
  const { places, isOffice } = usePlaceChoice(placeId);

  const options: Choice<string | null>[] = [
    {
      value: null,
      label: 'Your location',
      detail: SOURCE_NAMES[source],
      icon: SOURCE_ICONS[source],
    },
    ...places.map(({ id, name }): Choice<string> =>
      isOffice(id)
        ? { value: id, label: name, detail: 'Office', icon: 'business' }
        : { value: id, label: name, detail: 'Saved location', icon: 'bookmark' },
    ),
  ];

  function renderLinks(close: () => void) {
    const open = (screen: 'Spot' | 'SavedPlaces') => () => {
      close();
      navigation.navigate(screen);
    };
    return (
      <Column gap="sm">
        <Button label="Change your location" variant="tinted" compact onPress={open('Spot')} />
        <Button
          label="Add or edit saved locations"
          variant="plain"
          compact
          onPress={open('SavedPlaces')}
        />
      </Column>
    );
  }

  return (
    <ChoiceRow
      label="Where"
      options={options}
      value={placeId}
      onChange={onChange}
      renderFooter={renderLinks}
    />
  );
}
