// STUB
export function ScenarioList(): null {
  return null;
}
