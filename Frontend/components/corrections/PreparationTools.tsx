// STUB
export function PreparationTools(): null {
  return null;
}
