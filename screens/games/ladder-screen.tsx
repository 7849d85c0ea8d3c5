export function LadderScreen() {
  return null;
}
