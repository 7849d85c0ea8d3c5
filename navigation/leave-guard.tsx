import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';

const LEAVE_SAVED = { type: 'GO_BACK', payload: { isSaved: true } };

/** Goes back past a `LeaveGuard` after a save, unless the member has moved on while it ran. */
export function useLeaveSaved(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(LEAVE_SAVED);
  };
}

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
