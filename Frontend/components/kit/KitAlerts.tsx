// STUB
export function KitAlerts(): null {
  return null;
}
