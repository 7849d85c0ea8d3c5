import { Banner } from '@/components/ui/banner';
import type { Action } from '@/components/ui/button';
import { needsSettings, type LocationProblem } from '@/core/location/fix';
import { PROBLEM_MESSAGES } from '@/core/location/wording';
import { useLocationSettings } from '@/domains/location/useLocate';

type Props = {
  problem: LocationProblem;
  advice: string;
  actions?: Action[];
  onBackFromSettings?: () => void;
};

/** Says why the phone wasn't found, with a way to its settings if the problem can be fixed there. */
export function ProblemBanner({ problem, advice, actions, onBackFromSettings }: Props) {
  const settings = useLocationSettings(onBackFromSettings);
  const openSettings = { label: 'Open settings', onPress: () => settings.run(problem) };

  return (
    <Banner
      icon="navigate-circle"
      message={`${PROBLEM_MESSAGES[problem]} ${advice}`}
      actions={needsSettings(problem) ? [openSettings, ...(actions ?? [])] : actions}
    />
  );
}
