import { useState } from 'react';

import type { CallInput, CallOutput } from '@/core/calls';
import type { CalendarDate } from '@/core/time/types';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

type Preview = CallOutput<'previewClosedDay'> & { day: CallInput<'addClosedDay'> };

/** A day is closed only after the admin has seen what that ends. */
export function useClosedDayForm() {
  const [date, setDate] = useState<CalendarDate | null>(null);
  const [officeId, setOfficeId] = useState<string | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);

  const checking = useCall('previewClosedDay', {
    onDone: (counts, day) => setPreview({ ...counts, day }),
  });
  const closing = useCall('addClosedDay', {
    onDone() {
      showSuccess('Day closed');
      setPreview(null);
      setDate(null);
    },
  });

  return {
    date,
    setDate,
    officeId,
    setOfficeId,
    preview,
    dismissPreview: () => setPreview(null),
    check: { pending: checking.isPending, onPress: () => date && checking.run({ date, officeId }) },
    close: { pending: closing.isPending, onPress: () => preview && closing.run(preview.day) },
  };
}
