export function VenueSearchScreen() {
  return null;
}
