import { PersonRow } from '@/components/settings/person-row';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { nameOf, type ListedMember } from '@/core/company/directory';

type Props = { member: ListedMember; isRemoved: boolean; onChange: () => void };

function RowEnd({ member, isRemoved, onChange }: Props) {
  const name = nameOf(member);
  if (isRemoved) {
    return (
      <Button
        label="Restore"
        spokenLabel={`Restore ${name}`}
        variant="tinted"
        compact
        onPress={onChange}
      />
    );
  }
  if (member.isAdmin) return <Pill label="Admin" tone="primary" />;
  return (
    <IconButton
      icon="person-remove-outline"
      label={`Remove ${name}`}
      variant="outline"
      onPress={onChange}
    />
  );
}

export function MemberRow(props: Props) {
  const { member } = props;
  const detail = member.displayName ? `${member.team}\n${member.email}` : 'No profile yet';
  return (
    <PersonRow
      person={{ ...member, displayName: nameOf(member) }}
      detail={member.hasLapsed ? `${detail}\nEmail not confirmed` : detail}
    >
      <RowEnd {...props} />
    </PersonRow>
  );
}
