import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PlaceMap } from '@/components/map/place-map';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { CompanyPlace, Office } from '@/core/model/company';
import { useCall } from '@/domains/feedback/useCall';

import { CompanyPlaceRow } from './company-place-row';

export function OfficeCard({ office, places }: { office: Office; places: CompanyPlace[] }) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const deletion = useCall('deleteOffice');

  return (
    <Card>
      <Row>
        <Column fill>
          <Text variant="heading">{office.name}</Text>
        </Column>
        <IconButton
          icon="pencil-outline"
          label={`Edit ${office.name}`}
          variant="outline"
          onPress={() => navigation.navigate('OfficeEditor', { officeId: office.id })}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${office.name}`}
          variant="outline"
          onPress={() => setAsking(true)}
        />
      </Row>
      <PlaceMap position={office} />
      <Column>
        {places.map((place) => (
          <CompanyPlaceRow key={place.id} place={place} />
        ))}
        <Button
          label="Add a canteen or kitchen"
          spokenLabel={`Add a canteen or kitchen to ${office.name}`}
          icon="add"
          variant="tinted"
          compact
          onPress={() => navigation.navigate('CompanyPlace', { officeId: office.id })}
        />
      </Column>
      {isAsking && (
        <Dialog
          title={`Delete ${office.name}?`}
          message="Members who picked it keep their location."
          confirm={{
            label: 'Delete office',
            onPress: () => deletion.run({ officeId: office.id }),
            pending: deletion.isPending,
          }}
          destructive
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
