import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { ARRIVAL_LABELS, arrivalsLeft } from '@/core/matches/arrival';
import { isUpcoming, type Arrival, type Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';
import { useIsOnline } from '@/domains/app/connection';
import { useCall } from '@/domains/feedback/useCall';
import { useAccount } from '@/domains/session/account';
import { CancelMatchDialog } from '@/screens/slots/cancel-match-dialog';

function ArrivalButton({ matchId, arrival }: { matchId: string; arrival: Arrival }) {
  const report = useCall('reportArrival');
  return (
    <Button
      label={ARRIVAL_LABELS[arrival]}
      variant={arrival === 'here' ? 'filled' : 'outline'}
      compact
      disabled={!useIsOnline()}
      pending={report.isPending}
      onPress={() => report.run({ matchId, arrival })}
      style={styles.button}
    />
  );
}

/** What a member can tell the others around the time of the meal. */
export function ArrivalActions({ match, now }: { match: Match; now: Instant }) {
  const arrivals = arrivalsLeft(match, useAccount().userId);
  const isOnline = useIsOnline();
  const [isCancelling, setCancelling] = useState(false);
  if (arrivals.length === 0) return null;

  return (
    <Row wrap>
      {arrivals.map((arrival) => (
        <ArrivalButton key={arrival} matchId={match.id} arrival={arrival} />
      ))}
      {isUpcoming(match, now) && (
        <Button
          label="Can’t make it"
          variant="danger"
          compact
          disabled={!isOnline}
          onPress={() => setCancelling(true)}
          style={styles.button}
        />
      )}
      {isCancelling && <CancelMatchDialog match={match} onClose={() => setCancelling(false)} />}
    </Row>
  );
}

// Narrow, so that the three fit on one line.
const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: space.sm } });
