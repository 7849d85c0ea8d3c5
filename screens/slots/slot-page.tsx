import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SLOT_STATES } from '@/components/slots/choices';
import { SlotDetails } from '@/components/slots/slot-details';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { KINDS } from '@/components/ui/kinds';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { isUpcoming } from '@/core/model/match';
import type { Slot, SlotEndReason } from '@/core/model/slot';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import { useMatches } from '@/domains/matches/useMatches';
import { useLeaveSaved } from '@/navigation/leave-guard';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { MatchItem } from '@/screens/chat/match-item';

import { CancelMatchDialog } from './cancel-match-dialog';
import { DeleteSlotDialog } from './delete-slot-dialog';
import { RepeatRow } from './repeat-row';
import { WhyOpen } from './why-open';

const ENDINGS: Partial<Record<SlotEndReason, string>> = {
  unmatched: 'Nobody fitted in time. You come first for your next slot.',
  cancelled: 'You cancelled this match, which ended the slot too.',
  unanswered: 'You did not answer its match in time. This does not count as a cancellation.',
  overlap: 'After a change of time zone, this slot overlapped another of yours.',
  closed: 'Your workplace is closed that day. You can still post the slot again.',
};

type Props = { slot: Slot; navigation: ScreenProps<'Slot'>['navigation'] };

export function SlotPage({ slot, navigation }: Props) {
  const format = useTimeFormat();
  const now = useNow();
  const match = useMatches().data?.find(({ id }) => id === slot.matchId);
  const [asked, setAsked] = useState<Slot | null>(null);
  // A question about one match, or about an open slot, ends when that changes.
  if (asked && (asked.state !== slot.state || asked.matchId !== slot.matchId)) setAsked(null);
  const leave = useLeaveSaved();
  const closeDialog = () => setAsked(null);
  // The editor takes this page's place, so that saving returns to Home.
  const openEditor = (params: Routes['SlotEditor']) => navigation.replace('SlotEditor', params);

  const isMatched = slot.state === 'matched';
  const canDelete = !isMatched || (match && isUpcoming(match, now));
  const ending = slot.endReason && ENDINGS[slot.endReason];

  const actions = canDelete && (
    <Row wrap>
      {slot.state === 'open' && (
        <Button
          label="Edit slot"
          variant="tinted"
          onPress={() => openEditor({ editId: slot.id })}
          style={styles.action}
        />
      )}
      {slot.endReason && (
        <Button
          label="Post again"
          onPress={() => openEditor({ copyId: slot.id })}
          style={styles.action}
        />
      )}
      <Button
        label="Delete slot"
        variant="danger"
        onPress={() => setAsked(slot)}
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen footer={actions}>
      <Heading
        eyebrow={`${SLOT_STATES[slot.state].label} slot`}
        title={formatDay(slot.date, now)}
        message={`${KINDS[slot.kind].label}, ${format.window(slot)}`}
      />
      {slot.state === 'open' && (
        <WhyOpen slot={slot} onPostOn={(date) => openEditor({ copyId: slot.id, date })} />
      )}
      {isMatched && match && <MatchItem match={match} />}
      {ending && <Banner tone="muted" message={ending} />}
      <SlotDetails settings={slot} placeName={slot.place?.name}>
        <RepeatRow slot={slot} />
      </SlotDetails>
      {asked && !isMatched && (
        <DeleteSlotDialog slot={slot} onDeleted={leave} onClose={closeDialog} />
      )}
      {asked && isMatched && match && (
        <CancelMatchDialog
          title="Deleting this slot cancels its match"
          match={match}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
