export function LocationSetupScreen() {
  return null;
}
