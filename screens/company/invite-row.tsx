import { LinkRow } from '@/components/ui/rows';
import { useInvite } from '@/domains/company/useInvite';

export function InviteRow() {
  return (
    <LinkRow
      icon="person-add"
      label="Invite colleagues"
      detail="Share a link to Noonish"
      onPress={useInvite()}
    />
  );
}
