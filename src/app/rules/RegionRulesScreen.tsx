export function RegionRulesScreen(): null {
  return null;
}
