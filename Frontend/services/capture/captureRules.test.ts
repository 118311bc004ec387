import { computeRotation, findAngleBlocker, listPermittedSectors } from './captureRules';

function createReadings(anglesDeg) {
  return anglesDeg.map((angleDeg, index) => ({ angleDeg, index: index + 1 }));
}

describe('angle rules', () => {
  it.each([
    [[], 123, 0, null],
    [[0], 9.94, 10, { reason: 'spacing', readingIndex: 1 }],
    [[0], 9.96, 10, null],
    [[355], 4.9, 10, { reason: 'spacing', readingIndex: 1 }],
    [[5], 355, -10, null],
    [[0, 15], 35, 35, { reason: 'span', remainingDeg: 5 }],
    [[0, 15], 39.9, 40, { reason: 'span', remainingDeg: 1 }],
    [[0.04, 15], 39.96, 40, null],
    [[359.97, 15], 40, 40, null],
    [[10, 355], 335, -35, { reason: 'span', remainingDeg: -5 }],
    [[10, 355], 330, -40, null],
    [[0, 60], 25, 25, { reason: 'span', remainingDeg: 15 }],
    [[0, 20], 335, -25, { reason: 'span', remainingDeg: -15 }],
    [[0, 90], 95, 95, { reason: 'spacing', readingIndex: 2 }],
    [[0, 200], 340, 340, null],
    [[0, 15], 30, 390, { reason: 'span', remainingDeg: 10 }],
    [[0, 180], 355, 355, { reason: 'spacing', readingIndex: 1 }],
    [[0, 20, 40], 10, 10, null],
  ])('after readings at %j, at %d° with a rotation of %d°, gives %j', (anglesDeg, angleDeg, rotationDeg, expected) => {
    const readings = createReadings(anglesDeg);
    expect(findAngleBlocker(readings, computeRotation(readings, angleDeg, rotationDeg))).toEqual(expected);
  });

  it('permits exactly 10° and 40° from every displayed start angle', () => {
    const blockedStarts = Array.from({ length: 3600 }, (_, index) => index / 10).filter((startDeg) =>
      [1, -1].some((sign) => {
        const [firstDeg, secondDeg, thirdDeg] = [0, 10, 40].map(
          (rotationDeg) => (startDeg + sign * rotationDeg + 360) % 360,
        );
        const readings = createReadings([firstDeg, secondDeg]);
        return (
          findAngleBlocker(readings.slice(0, 1), computeRotation(readings, secondDeg, 0)) ??
          findAngleBlocker(readings, computeRotation(readings, thirdDeg, 0))
        );
      }),
    );
    expect(blockedStarts).toEqual([]);
  });

  it('lists the sectors in which reading 3 is permitted', () => {
    expect(listPermittedSectors(createReadings([0, 90]), 0)).toMatchObject([
      { endDeg: -40 },
      { startDeg: 40, endDeg: 80 },
      { startDeg: 100 },
    ]);
  });
});
