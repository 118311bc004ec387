import { findDialDefect } from './dialMeasurement';

const VALID_READINGS = { top: 0, right: 0.1, bottom: 0.3, left: 0.2 };

describe('findDialDefect', () => {
  it.each([
    ['reverseDial', { first: 0, second: 0.05 }, 0.2, undefined],
    ['reverseDial', { first: 0.05, second: null }, 0.2, 'sagMissing'],
    ['rimFace', { first: 0.05, second: null }, null, undefined],
    ['rimFace', { first: null, second: null }, -0.2, 'validityFailed'],
  ])('judges %s with sag %j and a left reading of %s as %s', (method, sagMm, left, expected) => {
    const readings = { first: VALID_READINGS, second: { ...VALID_READINGS, left } };
    const source = { method, setup: { resolutionMm: 0.01, sagMm }, readings };
    expect(findDialDefect({ source, distances: { instrument: method } })).toBe(expected);
  });
});
