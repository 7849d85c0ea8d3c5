import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { playersOf } from '@/core/games/players';
import { MAX_ROLES, roleSchema, roleSetsFor } from '@/core/games/roles';
import type { Match } from '@/core/model/match';
import { useServices } from '@/domains/app/services';
import { showLastingFailure } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

// A field array can't hold bare strings.
const resolver = zodResolver(z.object({ rows: z.array(z.object({ role: roleSchema })) }));
const toRows = (roles: string[]) => roles.map((role) => ({ role }));
const toRoles = (rows: { role: string }[]) => rows.map(({ role }) => role);

export function useLadderForm(match: Match, onStarted: (resultId: string) => void) {
  const [resultId] = useState(useServices().newId);
  const start = useCall('startLadder', {
    onDone(reply) {
      onStarted(reply.resultId);
      if (reply.keptEarlierRoles)
        showLastingFailure('This ladder had already run, with your earlier roles.');
    },
  });
  const playerCount = playersOf(match).length;
  const roleSets = roleSetsFor(match, playerCount);

  const { control, handleSubmit, reset, formState } = useForm({
    resolver,
    defaultValues: { rows: toRows(roleSets[0].roles) },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const typedRoles = toRoles(useWatch({ control, name: 'rows' }));
  const submit = handleSubmit(({ rows }) =>
    start.run({ matchId: match.id, resultId, roles: toRoles(rows) }),
  );

  return {
    control,
    fields,
    suggestions: roleSets.map(({ name, roles }) => ({
      name,
      isChosen: isEqual(roles, typedRoles),
      choose: () => reset({ rows: toRows(roles) }),
    })),
    canAdd: fields.length < MAX_ROLES,
    add: () => append({ role: '' }),
    hasFreeLanes: fields.length > playerCount,
    remove,
    hasChanges: formState.isDirty,
    isStarting: start.isPending,
    submit: () => void submit(),
  };
}
