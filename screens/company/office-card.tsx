import { useState } from 'react';

import { PlaceMap } from '@/components/map/place-map';
import { Card } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Office } from '@/core/model/company';
import { useCall } from '@/domains/feedback/useCall';

export function OfficeCard({ office, onEdit }: { office: Office; onEdit: () => void }) {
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
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          label={`Delete ${office.name}`}
          variant="outline"
          onPress={() => setAsking(true)}
        />
      </Row>
      <PlaceMap position={office} />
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
