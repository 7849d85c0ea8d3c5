import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { isUpcoming, type Match } from '@/core/model/match';
import { useNow } from '@/domains/app/useNow';

import { ProposeTimeSheet } from './propose-time-sheet';

export function PlanActions({ match }: { match: Match }) {
  const navigation = useNavigation();
  const now = useNow();
  const [isChoosingTime, setChoosingTime] = useState(false);
  if (!isUpcoming(match, now)) return null;

  return (
    <>
      <Chip
        label="Suggest a place"
        icon="location"
        onPress={() => navigation.navigate('VenueSearch', { matchId: match.id })}
      />
      <Chip label="Propose a time" icon="time" onPress={() => setChoosingTime(true)} />
      {isChoosingTime && <ProposeTimeSheet match={match} onClose={() => setChoosingTime(false)} />}
    </>
  );
}
