import { act, renderHook } from '@testing-library/react-native';

import { drawLadder } from '@/core/games/ladder';
import { useLadderRun } from '@/domains/games/useLadderRun';

jest.mock('@/domains/games/useLadderReveal', () => ({
  useLadderReveal: () => ({ skipsRun: false, markWatched: jest.fn() }),
}));

test('a skipped run stays over when the member who was running arrives', async () => {
  const ladder = drawLadder(1, ['kim', 'lee', 'oli'], ['Pays', 'Books', 'Leads']);
  const { result } = await renderHook(() => useLadderRun(ladder));
  const { arrive, finish } = result.current;

  await act(finish);
  await act(arrive);

  expect(result.current.isOver).toBe(true);
});
