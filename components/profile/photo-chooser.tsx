import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import type { Person } from '@/core/model/user';

type Props = {
  person: Person;
  previewUri?: string;
  isChoosing: boolean;
  onChoose: () => void;
  onRemove: () => void;
};

export function PhotoChooser({ person, previewUri, isChoosing, onChoose, onRemove }: Props) {
  return (
    <Row gap="md" wrap>
      <Avatar person={person} previewUri={previewUri} size={72} />
      <Button
        label={person.photoUrl ? 'Change photo' : 'Add a photo'}
        icon="image"
        variant="tinted"
        compact
        pending={isChoosing}
        onPress={onChoose}
      />
      {person.photoUrl && (
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          variant="outline"
          onPress={onRemove}
        />
      )}
    </Row>
  );
}
