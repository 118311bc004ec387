// STUB
export function SessionInstrumentRow(): null {
  return null;
}
