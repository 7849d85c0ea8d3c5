import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { tagSchema } from '@/core/profile/tags';

const resolver = zodResolver(z.object({ tag: tagSchema }));

type Props = { onAdd: (tag: string) => void; onClose: () => void };

export function OwnTagSheet({ onAdd, onClose }: Props) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { tag: '' } });
  const addAndClose = handleSubmit(({ tag }) => {
    onAdd(tag);
    onClose();
  });
  const submit = () => void addAndClose();

  return (
    <Sheet title="Add an interest" onClose={onClose}>
      <FormField
        control={control}
        name="tag"
        label="Interest"
        placeholder="Sourdough"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label="Add" onPress={submit} />
    </Sheet>
  );
}
