import type { Position } from '@/core/geo/position';
import { agreedPlace } from '@/core/matches/plan';
import type { Match } from '@/core/model/match';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';

/** Opens the way to the agreed place. There is none to a place without a pin. */
export function useDirections(match: Match): (() => void) | undefined {
  const { openDirections } = useServices();
  const { name = '', position } = agreedPlace(match) ?? {};
  const { run } = useAction((to: Position) => openDirections(to, name));
  return position ? () => run(position) : undefined;
}
