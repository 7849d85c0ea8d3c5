export function SpotPickerScreen() {
  return null;
}
