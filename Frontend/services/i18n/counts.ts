export function formatInteger(count: number): string {
  return count.toLocaleString('en-GB');
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
