import { create } from 'zustand';

import { reportError } from '@/domains/diagnostics/reportError';
import { storedAppearance, type AppearanceChoice } from '@/storage/phoneStorage';

export const useAppearance = create<AppearanceChoice>(() => 'auto');

export async function restoreAppearance(): Promise<void> {
  useAppearance.setState((await storedAppearance.read()) ?? 'auto');
}

export function chooseAppearance(choice: AppearanceChoice): void {
  useAppearance.setState(choice);
  storedAppearance.write(choice).catch(reportError);
}
