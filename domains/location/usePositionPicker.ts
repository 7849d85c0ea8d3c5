import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { regions } from '@/assets/maps';
import { centerOf } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { LocationProblem } from '@/core/location/fix';

import { findPlaces } from './places';
import { useLocate } from './useLocate';

const GREENWICH = { lat: 51.4779, lng: 0 };
const DEFAULT_START = regions[0] ? centerOf(regions[0].bounds) : GREENWICH;

export function usePositionPicker(start = DEFAULT_START, firstProblem?: LocationProblem) {
  const [chosen, setChosen] = useState<Position>();
  const [query, setQuery] = useState('');
  const [problem, setProblem] = useState(firstProblem);
  const position = chosen ?? start;
  const found = useMemo(
    () => (query.trim() ? findPlaces(query, position) : null),
    [query, position],
  );

  function jumpTo(place: Position) {
    Keyboard.dismiss();
    setChosen(place);
    setQuery('');
    setProblem(undefined);
  }

  const locate = useLocate({
    onFound: jumpTo,
    onMiss(miss) {
      setProblem(miss.problem);
      // A rough fix is a better start than none, but worse than what the member has picked.
      setChosen((picked) => picked ?? miss.near);
    },
  });

  return { position, setPosition: setChosen, jumpTo, query, setQuery, found, problem, locate };
}
