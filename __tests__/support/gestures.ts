import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const TAPPABLE = /^(button|checkbox|radio|switch|tab|link)$/;

/** Waits until a control with this name can be tapped, and taps it. Of several, the topmost. */
export async function tap(name: string | RegExp) {
  const controls = await screen.findAllByRole(TAPPABLE, { name, disabled: false });
  await fireEvent.press(controls.at(-1));
}

export async function tapEach(...names: (string | RegExp)[]) {
  for (const name of names) await tap(name);
}

export async function type(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function expectToSee(text: string | RegExp) {
  return waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export function expectGone(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
