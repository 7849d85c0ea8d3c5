import type { ComponentProps } from 'react';

import { SwitchRow } from '@/components/ui/rows';
import type { NotificationToggles } from '@/core/model/user';
import { useSavePreferences } from '@/domains/settings/useSavePreferences';

type Props = Omit<ComponentProps<typeof SwitchRow>, 'onChange' | 'pending'> & {
  field: 'sharesDiagnostics' | `notifications.${keyof NotificationToggles}`;
};

/** It moves once the server has the change, and shows a spinner until then. */
export function PreferenceSwitch({ field, ...row }: Props) {
  const { run, isPending } = useSavePreferences();
  return <SwitchRow {...row} pending={isPending} onChange={(isOn) => run({ [field]: isOn })} />;
}
