export function FirstAidGuideScreen(): null {
  return null;
}
