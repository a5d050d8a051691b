export function BreedPickerScreen(): null {
  return null;
}
