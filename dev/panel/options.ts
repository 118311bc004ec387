/** Options of a `SegmentedControl`, labelled with their values. */
export function listOptions<Value extends string | number>(
  values: readonly Value[],
  suffix = '',
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: `${value}${suffix}` }));
}
