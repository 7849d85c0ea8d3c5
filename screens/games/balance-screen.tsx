export function BalanceScreen() {
  return null;
}
