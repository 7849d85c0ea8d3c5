import { useMember } from '@/domains/session/member';

import { PreferenceSwitch } from './preference-switch';

export function DiagnosticsSwitch() {
  return (
    <PreferenceSwitch
      icon="pulse"
      tone="sky"
      label="Share diagnostics"
      detail="Usage counts and error reports, stored without your name."
      field="sharesDiagnostics"
      value={useMember().sharesDiagnostics}
    />
  );
}
