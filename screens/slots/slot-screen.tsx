export function SlotScreen() {
  return null;
}
