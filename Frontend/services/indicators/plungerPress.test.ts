import { createPressDetector } from './plungerPress';

/** Feeds values at 4 Hz, and returns the first press. */
function findPress(valuesByDeviceId) {
  const detectPress = createPressDetector();
  const entries = Object.entries(valuesByDeviceId);
  const presses = entries[0][1].flatMap((_value, index) =>
    entries.map(([deviceId, valuesMm]) => detectPress(deviceId, valuesMm[index], 250 * index)),
  );
  return presses.find(Boolean) ?? null;
}

const repeatValue = (valueMm, count) => Array(count).fill(valueMm);

describe('createPressDetector', () => {
  test.each([
    ['a press', [2, 2.6, 3, 2.02, 2, 2, 2], 1],
    ['a press of an indicator that counts down', [2, 1.2, 2, 2, 2, 2], -1],
    ['two presses', [2, 3, 2, 3, 2, 2, 2, 2], 1],
    ['a press after the indicator was mounted', [0, ...repeatValue(-3, 22), -4, -3, -3, -3, -3], -1],
    ['vibration', [2, 2.1, 1.9, 2.1, 2, 2, 2, 2], undefined],
    ['a plunger that is still held', [2, 3, 3, 3, 3, 3], undefined],
    ['the release and next press of a plunger that was held at the start', [3, 2, 2, 3, 3, 2, 2, 2, 2], undefined],
    ['travel both ways', [2, 2.5, 2, 1.5, 2, 2, 2, 2, 2], undefined],
  ])('finds the direction, if any, of %s', (_description, valuesMm, direction) => {
    expect(findPress({ first: valuesMm })?.direction).toBe(direction);
  });

  test('reports the indicator that moved, and none when both did', () => {
    const pressMm = [0, 1, 0, 0, 0, 0];
    expect(findPress({ first: repeatValue(5, 6), second: pressMm })).toEqual({ deviceId: 'second', direction: 1 });
    expect(findPress({ first: pressMm, second: pressMm })).toBeNull();
  });
});
