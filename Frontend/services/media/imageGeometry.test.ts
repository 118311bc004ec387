import fc from 'fast-check';

import { computePhotoCrop, limitImageSize } from './imageGeometry';

test('a photo of any size gets the largest centred 4:3 crop, and keeps that shape when scaled', () => {
  const side = fc.integer({ min: 4, max: 12_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const crop = computePhotoCrop({ width, height });
      expect([0, 1]).toContain(width - crop.width - 2 * crop.originX);
      expect([0, 1]).toContain(height - crop.height - 2 * crop.originY);
      expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
      expect(crop.width + 4 > width || crop.height + 3 > height).toBe(true);
      const scaled = limitImageSize(crop, 1600);
      expect(scaled.width).toBe(Math.min(crop.width, 1600));
      expect(scaled.width * 3).toBe(scaled.height * 4);
    }),
    { seed: 1 },
  );
});

test('a very wide logo keeps at least one row of pixels', () => {
  expect(limitImageSize({ width: 6000, height: 2 }, 600)).toEqual({ width: 600, height: 1 });
});
