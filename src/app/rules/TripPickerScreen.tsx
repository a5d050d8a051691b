export function TripPickerScreen(): null {
  return null;
}
