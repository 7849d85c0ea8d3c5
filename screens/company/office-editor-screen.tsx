export function OfficeEditorScreen() {
  return null;
}
