import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIs24Hour } from '@/constants/clock';
import { describeChange, describeOpenReason } from '@/core/matching/wording';
import type { Slot } from '@/core/model/slot';
import { describeCutOff, describeWait } from '@/core/slots/wording';
import { formatDate } from '@/core/time/format';
import type { CalendarDate } from '@/core/time/types';
import { useNow } from '@/domains/app/useNow';
import { useInvite } from '@/domains/company/useInvite';
import { useOpenSlot } from '@/domains/slots/useOpenSlot';

type Props = { slot: Slot; onPostOn: (date: CalendarDate) => void };

export function WhyOpen({ slot, onPostOn }: Props) {
  const { explanation, wasChanged, failure, askAgain, apply, isApplying } = useOpenSlot(slot);
  const invite = useInvite();
  const { reason, change, otherDate } = explanation ?? {};
  const is24Hour = useIs24Hour();
  const untilCutOff = `Waiting until ${describeCutOff(slot, is24Hour)}`;
  const wait = describeWait(slot, useNow(), is24Hour) ?? (reason === 'cutOff' && untilCutOff);

  return (
    <Card hero>
      <Row gap="md">
        <IconBadge icon={wait ? 'hourglass' : 'search'} />
        <Text variant="heading" role="heading">
          {wait || 'Looking for a match'}
        </Text>
      </Row>
      {wasChanged && reason && <Text>Your change is saved, but it has matched nobody yet.</Text>}
      <Text tone="muted">
        {reason ? describeOpenReason(reason) : (failure ?? 'Checking who is nearby…')}
      </Text>
      {change && (
        <Button
          label={describeChange(slot, change)}
          pending={isApplying}
          onPress={() => apply(change)}
        />
      )}
      {otherDate && !wait && (
        <Button
          label={`Try ${formatDate(otherDate)}, when someone may fit`}
          variant="tinted"
          onPress={() => onPostOn(otherDate)}
        />
      )}
      {(reason === 'nobody' || reason === 'tooFew') && (
        <Button label="Invite colleagues" icon="share-outline" onPress={invite} />
      )}
      {failure && !reason && <Button label="Try again" variant="tinted" onPress={askAgain} />}
    </Card>
  );
}
