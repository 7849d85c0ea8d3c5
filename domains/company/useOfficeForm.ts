import { useState } from 'react';

import { officeNameSchema } from '@/core/company/offices';
import type { Position } from '@/core/geo/position';
import type { Office } from '@/core/model/company';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';

export function useOfficeForm(office: Office | undefined, onSaved: () => void) {
  const { newId } = useServices();
  const [id] = useState(() => office?.id ?? newId());
  const [name, setName] = useState(office?.name ?? '');
  const [error, setError] = useState<string>();
  const save = useCall('saveOffice', {
    onDone: onSaved,
    onRefused: ({ message }) => setError(message),
  });

  return {
    name,
    error,
    changeName: (typed: string) => {
      setName(typed);
      setError(undefined);
    },
    hasChanges: name !== (office?.name ?? ''),
    isSaving: save.isPending,
    saveAt: ({ lat, lng }: Position) => {
      const problem = officeNameSchema.safeParse(name).error?.issues[0];
      if (problem) setError(problem.message);
      else save.run({ id, name, lat, lng });
    },
  };
}
