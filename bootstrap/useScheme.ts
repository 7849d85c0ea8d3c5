import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Scheme } from '@/constants/palette';
import { useAppearance } from '@/domains/settings/appearance';
import type { Services } from '@/services/services';

/** The theme that the member chose in Settings, or else the phone's. */
export function useScheme({ setSystemScheme }: Services): Scheme {
  const choice = useAppearance();
  const phoneScheme = useColorScheme() ?? 'light';
  useEffect(() => setSystemScheme(choice), [choice, setSystemScheme]);
  return choice === 'auto' ? phoneScheme : choice;
}
