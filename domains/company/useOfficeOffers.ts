import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { contracts } from '@/core/calls';
import { useServices } from '@/domains/app/services';
import { useAnswer, useCall } from '@/domains/feedback/useCall';

import { useCompany } from './useCompany';

/** The offices that this member has offered. Only the server knows which they are. */
export function useOfferedOffices() {
  const offices = useCompany().data?.offices ?? [];
  const { data, hasFailed, retry } = useAnswer('listOfferedOffices', {});
  const offered = offices.filter(({ id }) => data?.officeIds.includes(id));
  return { offered, hasFailed, reload: retry };
}

export function useOfferForm(onOffered: () => void) {
  const { newId } = useServices();
  const [id] = useState(() => newId());
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(contracts.offerOffice.input),
    defaultValues: { id, name: '' },
  });
  const offer = useCall('offerOffice', {
    onDone: onOffered,
    onRefused: ({ message }) => setError('name', { message }),
  });

  return {
    control,
    isSaving: offer.isPending,
    submit: () => void handleSubmit((office) => offer.run(office))(),
  };
}
