/** The `catch` handler of an operation whose failure needs no handling. */
export function ignoreRejection(): undefined {
  return undefined;
}
