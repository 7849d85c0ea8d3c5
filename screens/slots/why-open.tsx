import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { describeChange, describeOpenReason } from '@/core/matching/wording';
import type { Slot } from '@/core/model/slot';
import { useOpenSlot } from '@/domains/slots/useOpenSlot';

export function WhyOpen({ slot }: { slot: Slot }) {
  const { explanation, failure, askAgain, apply, isApplying, invite } = useOpenSlot(slot);
  const { reason, change } = explanation ?? {};

  return (
    <Card hero>
      <Row gap="md">
        <IconBadge icon={change ? 'bulb' : 'search'} />
        <Text variant="heading" role="heading">
          {change ? 'One change from a match' : 'Why it’s still open'}
        </Text>
      </Row>
      <Text tone="muted">
        {reason ? describeOpenReason(reason) : (failure ?? 'Checking who’s around…')}
      </Text>
      {change && (
        <Button
          label={describeChange(slot, change)}
          pending={isApplying}
          onPress={() => apply(change)}
        />
      )}
      {(reason === 'nobody' || reason === 'tooFew') && (
        <Button label="Invite colleagues" icon="share-outline" onPress={invite} />
      )}
      {failure && !reason && <Button label="Try again" variant="tinted" onPress={askAgain} />}
    </Card>
  );
}
