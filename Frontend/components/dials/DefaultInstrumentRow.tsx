// STUB
export function DefaultInstrumentRow(): null {
  return null;
}
