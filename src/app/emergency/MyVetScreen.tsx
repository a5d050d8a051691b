export function MyVetScreen(): null {
  return null;
}
