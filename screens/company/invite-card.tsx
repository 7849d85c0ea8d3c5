import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { describeSmallCompany } from '@/core/company/invitation';
import { useInvite } from '@/domains/company/useInvite';
import { useCompanySize, useIsSmallCompany } from '@/domains/company/useIsSmallCompany';

import { InviteRow } from './invite-row';

/** The invitation on Home. In a small company it also says why matches are rare. */
export function InviteCard() {
  const size = useCompanySize();
  const invite = useInvite();
  const isSmall = useIsSmallCompany();
  if (size === undefined) return null;
  if (!isSmall) {
    return (
      <RowGroup>
        <InviteRow />
      </RowGroup>
    );
  }

  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="people" />
        <Column fill>
          <Text variant="label">{describeSmallCompany(size)}</Text>
          <Text variant="small" tone="muted">
            With more people, more slots find a match.
          </Text>
        </Column>
      </Row>
      <Button
        label="Invite colleagues"
        icon="share-outline"
        variant="tinted"
        compact
        onPress={invite}
      />
    </Card>
  );
}
