export function TownPickerScreen(): null {
  return null;
}
