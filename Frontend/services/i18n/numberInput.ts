import type { ParseFailure } from '../units';

export const numberInputText = {
  required: 'Enter a value',
  mustBePositive: 'Must be more than 0',
  mustNotBeNegative: 'Must be 0 or more',
  formatTooLarge: (limit: string): string => `Must be ${limit} or less`,
  formatOutOfRange: (limit: string): string => `Must be within ±${limit}`,
} as const;

export function describeParseFailure(failure: ParseFailure): string {
  switch (failure.reason) {
    case 'empty':
      return numberInputText.required;
    case 'invalid':
      return 'This is not a number. Use digits with one comma or point.';
    case 'notInteger':
      return 'Enter a whole number';
    case 'metricFraction':
      return 'Fractions are for inches. Enter millimetres, or choose mil in Settings.';
    case 'ambiguous':
      return `The separator could mean thousands or decimals. Type ${failure.groupedValue} or ${Number(failure.decimalValue.toFixed(2))}.`;
  }
}
