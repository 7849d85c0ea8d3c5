import { useCalendars } from 'expo-localization';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { regions } from '@/assets/maps';
import { world } from '@/assets/world';
import type { Position } from '@/core/geo/position';
import type { LocationProblem } from '@/core/location/fix';
import { draggedPin, exactPin, openingPin, pinAt, roughPin, type Pin } from '@/core/location/pin';
import { useCompany } from '@/domains/company/useCompany';
import { noteInput } from '@/domains/feedback/toasts';

import { findPlaces } from './places';
import { useLocate } from './useLocate';

export type PickerStart = {
  start?: Position;
  /** Whether `start` is only a town, or a rough fix. */
  isRough?: boolean;
  /** Why the phone couldn't give the position itself. */
  problem?: LocationProblem;
};

function useFirstPin({ start, isRough }: PickerStart): Pin {
  const office = useCompany().data?.offices[0];
  const [{ timeZone }] = useCalendars();
  if (!start) return openingPin(office, world, timeZone ?? 'UTC');
  return isRough ? roughPin(start) : exactPin(start);
}

export function usePositionPicker(opening: PickerStart, onMove?: () => void) {
  const firstPin = useFirstPin(opening);
  const [chosen, setChosen] = useState<Pin>();
  const [query, setQuery] = useState('');
  const [problem, setProblem] = useState(opening.problem);
  const pin = chosen ?? firstPin;

  const { lat, lng } = pin.position;
  const searched = useDeferredValue(query.trim());
  const found = useMemo(
    () => (searched ? findPlaces(searched, { lat, lng }) : null),
    [searched, lat, lng],
  );

  function closeSearch() {
    Keyboard.dismiss();
    setQuery('');
  }

  function movePin(next: Pin) {
    noteInput();
    setChosen(next);
    onMove?.();
  }

  function jumpTo(next: Pin) {
    closeSearch();
    setProblem(undefined);
    movePin(next);
  }

  function jumpToBestResult() {
    const [best] = findPlaces(query, pin.position).places;
    if (best) jumpTo(pinAt(best));
  }

  const locate = useLocate({
    onFound: (position) => jumpTo(exactPin(position)),
    onMiss(miss) {
      setProblem(miss.problem);
      // A rough fix is a better start than none, but worse than what the member has picked.
      setChosen((picked) => picked ?? (miss.near && roughPin(miss.near)));
    },
  });

  return {
    pin,
    dragTo: (position: Position) => movePin(draggedPin(pin, position, regions)),
    jumpTo,
    search: { query, setQuery, found, close: closeSearch, submit: jumpToBestResult },
    problem,
    locate,
  };
}
