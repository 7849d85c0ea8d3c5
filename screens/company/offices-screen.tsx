export function OfficesScreen() {
  return null;
}
