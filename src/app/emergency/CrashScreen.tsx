export function CrashScreen(_props: { resetErrorBoundary: () => void }): null {
  return null;
}
