import type { Access, Fix, LocationProblem } from '@/core/location/fix';
import type { Locator } from '@/services/locator';

/** A phone in central Helsinki, among the test colleagues. A test changes its fields at will. */
export class FakeLocator implements Locator {
  access: Access = 'granted';
  fix: Fix | null = { position: { lat: 60.17, lng: 24.944 }, accuracyM: 20 };
  /** What the member answers to the system's prompt. */
  answer: Access = 'denied';

  prompts = 0;
  fixesRead = 0;
  settingsOpenedFor: LocationProblem | null = null;

  constructor(state: Partial<Pick<FakeLocator, 'access' | 'fix' | 'answer'>> = {}) {
    Object.assign(this, state);
  }

  checkAccess = () => Promise.resolve(this.access);

  requestAccess = () => {
    if (this.access === 'denied') {
      this.prompts++;
      this.access = this.answer;
    }
    return Promise.resolve(this.access);
  };

  readFix = () => {
    this.fixesRead++;
    return Promise.resolve(this.fix);
  };

  openSettings = (problem: LocationProblem) => {
    this.settingsOpenedFor = problem;
    return Promise.resolve();
  };
}

const ACCESS_PROBLEMS: Access[] = ['denied', 'blocked', 'servicesOff'];

/** Opened as `/?location=denied`, the preview is a phone with that problem. */
export function createPreviewLocator(): Locator {
  const asked = new URLSearchParams(window.location.search).get('location');
  return new FakeLocator({ access: ACCESS_PROBLEMS.find((name) => name === asked) ?? 'granted' });
}
