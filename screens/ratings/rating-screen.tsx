export function RatingScreen() {
  return null;
}
