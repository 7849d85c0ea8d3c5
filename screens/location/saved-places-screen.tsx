import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { MAX_SAVED_PLACES } from '@/core/location/savedPlaces';
import type { NamedSite } from '@/core/model/user';
import { useCall } from '@/domains/feedback/useCall';
import { usePlaceName } from '@/domains/location/places';
import { useMember } from '@/domains/session/member';
import type { ScreenProps } from '@/navigation/routes';

const PURPOSE = 'Post a slot for anywhere that you work. Only you see these.';

function SavedPlaceRow({ place, onEdit }: { place: NamedSite; onEdit: () => void }) {
  const [isAsking, setAsking] = useState(false);
  const deletion = useCall('deleteOwnPlace');
  const { title } = usePlaceName(place);

  return (
    <InfoRow label={place.name} detail={title}>
      <IconButton
        icon="pencil-outline"
        label={`Edit ${place.name}`}
        variant="outline"
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        label={`Delete ${place.name}`}
        variant="outline"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Delete ${place.name}?`}
          message="Slots and routines that are there stay there."
          confirm={{
            label: 'Delete location',
            pending: deletion.isPending,
            onPress: () => deletion.run({ placeId: place.id }),
          }}
          destructive
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </InfoRow>
  );
}

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>) {
  const { savedPlaces } = useMember();
  const edit = (placeId?: string) => navigation.navigate('SavedPlaceEditor', { placeId });
  const hasRoom = savedPlaces.length < MAX_SAVED_PLACES;

  return (
    <Screen footer={hasRoom && <Button label="Add a location" icon="add" onPress={() => edit()} />}>
      {savedPlaces.length === 0 ? (
        <EmptyState icon="bookmark" title="No saved locations yet" message={PURPOSE} />
      ) : (
        <>
          <Heading
            eyebrow={`${savedPlaces.length} of ${MAX_SAVED_PLACES}`}
            title="Where you work"
            message={PURPOSE}
          />
          <RowGroup>
            {savedPlaces.map((place) => (
              <SavedPlaceRow key={place.id} place={place} onEdit={() => edit(place.id)} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
