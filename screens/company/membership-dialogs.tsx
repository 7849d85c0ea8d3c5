import { Dialog } from '@/components/ui/dialog';
import { nameOf, type ListedMember } from '@/core/company/directory';
import { useMembershipChange } from '@/domains/company/useMembers';
import { showSuccess } from '@/domains/feedback/toasts';

type Props = { member: ListedMember; onClose: () => void };

export function RemoveDialog({ member, onClose }: Props) {
  const remove = useMembershipChange('removeMember', () => {
    onClose();
    showSuccess(`${nameOf(member)} is removed.`);
  });

  return (
    <Dialog
      title={`Remove ${nameOf(member)}?`}
      message={`${member.email} will be locked out at once. Their slots and matches end, and their location and photo are erased. You can restore their access later.`}
      confirm={{
        label: 'Remove',
        onPress: () => remove.run({ userId: member.id }),
        pending: remove.isPending,
      }}
      destructive
      closeLabel="Keep them"
      onClose={onClose}
    />
  );
}

export function RestoreDialog({ member, onClose }: Props) {
  const restore = useMembershipChange('restoreMember', () => {
    onClose();
    showSuccess(`${nameOf(member)} is restored.`);
  });

  return (
    <Dialog
      title={`Restore ${nameOf(member)}?`}
      message={`${member.email} will be able to sign in again, pick a location and post new slots.`}
      confirm={{
        label: 'Restore',
        onPress: () => restore.run({ userId: member.id }),
        pending: restore.isPending,
      }}
      closeLabel="Not now"
      onClose={onClose}
    />
  );
}
