import { useState } from 'react';

import { teamSchema } from '@/core/profile/profileSchema';
import { teamKey } from '@/core/profile/teamKey';
import { nearestTeam, suggestTeams, type Team } from '@/core/profile/teams';
import { showSuccess } from '@/domains/feedback/toasts';

import { useRefreshingCall } from './useRefreshingCall';

/** Giving a team the name of another merges the two. */
export function useTeamRename(team: Team, teams: Team[], onDone: () => void) {
  const [{ typed, error }, setEntry] = useState<{ typed: string; error?: string }>({
    typed: team.name,
  });
  const others = teams.filter(({ name }) => name !== team.name);
  const otherNames = others.map(({ name }) => name);
  const mergesWith = others.find(({ name }) => teamKey(name) === teamKey(typed));
  const nearest = nearestTeam(otherNames, typed);

  const rename = useRefreshingCall('renameTeam', ['countTeams'], {
    onRefused: ({ message }) => setEntry({ typed, error: message }),
    onDone(_, { from, to }) {
      onDone();
      showSuccess(`${from} is now ${to}.`);
    },
  });

  function save() {
    const name = teamSchema.safeParse(mergesWith?.name ?? typed);
    if (name.success) rename.run({ from: team.name, to: name.data });
    else setEntry({ typed, error: name.error.issues[0]?.message });
  }

  return {
    typed,
    error,
    change: (typed: string) => setEntry({ typed }),
    suggestions: nearest ? [nearest] : suggestTeams(otherNames, typed === team.name ? '' : typed),
    mergesWith,
    isSaving: rename.isPending,
    save,
  };
}
