// STUB
export function DistancesScreen(): null {
  return null;
}
