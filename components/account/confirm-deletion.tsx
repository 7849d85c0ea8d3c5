import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { searchKey } from '@/core/text/tidy';

type Props = { isPending: boolean; onConfirm: () => void; onClose: () => void };

export function ConfirmDeletion({ isPending, onConfirm, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const [hasTried, setTried] = useState(false);
  const isConfirmed = searchKey(typed) === 'delete';
  const confirm = () => (isConfirmed ? onConfirm() : setTried(true));

  return (
    <Dialog
      title="Delete your account?"
      message="Nobody can bring your account back."
      confirm={{ label: 'Delete forever', onPress: confirm, pending: isPending }}
      destructive
      closeLabel="Keep my account"
      onClose={onClose}
    >
      <Field
        label="Type delete to confirm"
        placeholder="DELETE"
        value={typed}
        onChangeText={setTyped}
        error={hasTried && !isConfirmed ? 'Type the word DELETE first.' : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
