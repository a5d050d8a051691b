export function RulesScreen(): null {
  return null;
}
