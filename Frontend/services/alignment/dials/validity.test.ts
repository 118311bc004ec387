import { buildClockFace, CLOCK_POSITIONS, MM_PER_MIL } from '../../domain';
import { checkDialValidity } from './validity';

function createReadings(values, scale = 1) {
  return buildClockFace((position) => values[CLOCK_POSITIONS.indexOf(position)] * scale);
}

describe('checkDialValidity', () => {
  it('accepts 0, 34.6, 29.5 and -5.8 mil (Acoem)', () => {
    const validity = checkDialValidity(createReadings([0, 34.6, 29.5, -5.8], MM_PER_MIL), 0.1 * MM_PER_MIL);
    expect(validity).toMatchObject({ isValid: true, suspectPositions: [] });
    expect(validity.residualMm / MM_PER_MIL).toBeCloseTo(0.7, 9);
  });

  it.each([
    ['right', [0, -34.6, 29.5, -5.8]],
    ['bottom', [0, 34.6, -29.5, -5.8]],
    ['left', [0, 34.6, 29.5, 5.8]],
    ['top', [-10, 44.6, 39.5, 4.2]],
  ])('points at the %s reading when its sign is flipped', (position, values) => {
    const validity = checkDialValidity(createReadings(values, MM_PER_MIL), 0.1 * MM_PER_MIL);
    expect(validity).toMatchObject({ isValid: false, suspectPositions: [position] });
  });

  it('names every reading that could be the flipped one, best explanation first', () => {
    expect(checkDialValidity(createReadings([0, 0.3, 0.02, 0.28]), 0.01).suspectPositions).toEqual(['left', 'right']);
  });

  it('names no reading when no single sign explains the failure', () => {
    const validity = checkDialValidity(createReadings([0, 0.3, 0.9, 0.2]), 0.01);
    expect(validity).toMatchObject({ isValid: false, suspectPositions: [] });
  });

  it.each([
    [[0, 0.5, 1, 0.6], 0.01, true],
    [[0, 0.5, 1, 0.61], 0.01, false],
    [[5, 5.5, 6, 5.61], 0.01, false],
    [[0, 0.01, 0, 0.01], 0.01, true],
    [[0, 0.02, 0, 0.01], 0.01, false],
    [[0, 0.0254, 0, 0.0254], 0.0254, true],
  ])('judges %j at a resolution of %d as valid: %s', (values, resolutionMm, expected) => {
    expect(checkDialValidity(createReadings(values), resolutionMm).isValid).toBe(expected);
  });

  it('does not apply to three readings', () => {
    expect(checkDialValidity({ top: 0, right: 1, bottom: null, left: 1 }, 0.01)).toBeNull();
  });
});
