import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const TAPPABLE = /^(button|checkbox|radio|switch|tab|link)$/;

// Searching the whole app every 50 ms would take the processor from the emulators that it waits for.
const POLLING = { interval: 200 };

/** Waits until a control with this name can be tapped, and taps it. Of several, the topmost. */
export async function tap(name: string | RegExp) {
  const controls = await screen.findAllByRole(TAPPABLE, { name, disabled: false }, POLLING);
  await fireEvent.press(controls.at(-1));
}

export async function tapEach(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label, {}, POLLING), text);
}

export function expectToSee(text: string | RegExp) {
  return screen.findAllByText(text, {}, POLLING);
}

export function expectGone(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), POLLING);
}
