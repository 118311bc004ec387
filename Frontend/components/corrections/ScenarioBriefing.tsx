// STUB
export function ScenarioBriefing(): null {
  return null;
}
