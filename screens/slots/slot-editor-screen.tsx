export function SlotEditorScreen() {
  return null;
}
