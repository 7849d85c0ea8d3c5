import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { companyPlaceSchema } from '@/core/company/places';
import type { CompanyPlace } from '@/core/model/company';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';

/** Edits a place, or starts a new one from the id of its office. */
export function useCompanyPlaceForm(
  start: CompanyPlace | { officeId: string },
  onSaved: () => void,
) {
  const { newId } = useServices();
  const [id] = useState(() => newId());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(companyPlaceSchema),
    defaultValues: { id, name: '', note: '', ...start },
  });
  const { field, fieldState } = useController({ control, name: 'officeId' });
  const save = useCall('saveCompanyPlace', {
    onDone: onSaved,
    onRefused: ({ code, message }) =>
      setError(code === 'not-found' ? 'officeId' : 'name', { message }),
  });

  return {
    control,
    office: { id: field.value, choose: field.onChange, error: fieldState.error?.message },
    hasChanges: formState.isDirty,
    isSaving: save.isPending,
    submit: () => void handleSubmit((place) => save.run(place))(),
  };
}
