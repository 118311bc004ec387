// STUB
export function KitStatusRow(): null {
  return null;
}
