// STUB
export function SetupGuide(): null {
  return null;
}
