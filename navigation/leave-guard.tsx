import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';

/** Goes back past a `LeaveGuard`, for when the form has just been saved. */
export const LEAVE_SAVED = { type: 'GO_BACK', payload: { isSaved: true } };

/** Asks before a form is left unsaved, be it by the header, a swipe or Android's back button. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.payload === LEAVE_SAVED.payload) navigation.dispatch(action);
    else setHeldAction(action);
  });

  if (!heldAction) return null;
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirm={{ label: 'Discard', onPress: () => navigation.dispatch(heldAction) }}
      destructive
      closeLabel="Keep editing"
      onClose={() => setHeldAction(null)}
    />
  );
}
