import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PlaceMap } from '@/components/map/place-map';
import { AvatarStack } from '@/components/ui/avatar-stack';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { chatTitle, describeState, firstNamesOf, partnerTeams } from '@/core/chat/wording';
import { describeArrival } from '@/core/matches/arrival';
import { agreedPlace } from '@/core/matches/plan';
import { describeReason } from '@/core/matching/wording';
import { partnersOf, type Match } from '@/core/model/match';
import { formatDay } from '@/core/time/format';
import type { Instant } from '@/core/time/types';

import { SunCorner } from './sun-corner';

type Props = { match: Match; userId: string; now: Instant; children: ReactNode };

/** The next meal: who, when and where, above what to do about it. */
export function MealCard({ match, userId, now, children }: Props) {
  const format = useTimeFormat();
  const { kind, meetTime, timeProposal, placeProposal } = match;
  const partners = partnersOf(match, userId);
  const place = agreedPlace(match);
  const time = meetTime ? format.time(meetTime) : `${format.time(timeProposal.choice)} · proposed`;
  const proposedPlace = placeProposal ? `${placeProposal.choice.name} · proposed` : 'No place yet';
  const facts: [IconName, string][] = [
    ['time', `${formatDay(match.date, now)}, ${time}`],
    ['location', place?.name ?? proposedPlace],
    ['sparkles', describeReason(match.reason, match.memberIds.length)],
    ...partners.flatMap(({ id }): [IconName, string][] => {
      const arrival = match.arrivals[id];
      return arrival ? [['walk', describeArrival(firstNamesOf(match, [id]), arrival)]] : [];
    }),
  ];

  return (
    <Card hero>
      <SunCorner kind={kind} />
      <Row wrap>
        <Text variant="eyebrow" tone={kind} role="heading">
          {`Next ${kind}`}
        </Text>
        <Pill {...describeState(match, now)} />
      </Row>
      <Row wrap gap="md">
        <AvatarStack people={partners} size={partners.length > 1 ? 44 : 56} />
        <Column style={styles.names}>
          <Text variant="title">{chatTitle(match, userId)}</Text>
          <Text variant="callout" tone="muted">
            {partnerTeams(match, userId)}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        {facts.map(([icon, text]) => (
          <Row key={text} gap="md">
            <Icon name={icon} tone={kind} size={18} />
            <Text variant="callout">{text}</Text>
          </Row>
        ))}
      </Column>
      {children}
      {place?.position && <PlaceMap position={place.position} />}
    </Card>
  );
}

const styles = StyleSheet.create({ names: { maxWidth: '100%' } });
