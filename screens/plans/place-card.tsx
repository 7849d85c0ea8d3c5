import { StyleSheet } from 'react-native';

import { PlaceMap } from '@/components/map/place-map';
import { Button } from '@/components/ui/button';
import { Row, Words } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { agreedPlace } from '@/core/matches/plan';
import type { Match } from '@/core/model/match';
import { useAddToCalendar } from '@/domains/plans/useAddToCalendar';
import { useDirections } from '@/domains/plans/useDirections';
import { useIsInvited } from '@/domains/plans/useIsInvited';

/** The pin of a confirmed plan, and the ways to take the plan along. */
export function PlaceCard({ match }: { match: Match }) {
  const position = agreedPlace(match)?.position;
  const openDirections = useDirections(match);
  const addToCalendar = useAddToCalendar(match);
  const isInvited = useIsInvited(match.id);

  return (
    <>
      <Text variant="title" role="heading">
        {match.venueName}
      </Text>
      {position && <PlaceMap position={position} height={104} />}
      <Row wrap gap="md">
        {openDirections && (
          <Button
            label="Directions"
            icon="navigate"
            compact
            onPress={openDirections}
            style={styles.button}
          />
        )}
        {isInvited ? (
          <Words>
            <Text variant="small" tone="muted">
              The calendar invitation is in your work email.
            </Text>
          </Words>
        ) : (
          <Button
            label="Add to calendar"
            icon="calendar"
            variant="tinted"
            compact
            pending={addToCalendar.isPending}
            onPress={addToCalendar.run}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
