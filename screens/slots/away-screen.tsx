export function AwayScreen() {
  return null;
}
