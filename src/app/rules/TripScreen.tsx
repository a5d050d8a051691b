export function TripScreen(): null {
  return null;
}
