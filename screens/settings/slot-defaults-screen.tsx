export function SlotDefaultsScreen() {
  return null;
}
