import { PerspectiveCamera, Vector3 } from 'three';

import { computeCameraPosition, computeLabelOrigin, FIELD_OF_VIEW_DEG, projectPoint } from './camera';
import { VIEWS } from './steps/views';

test.each([1, 1.6, 2.3])('projectPoint agrees with the three.js camera at aspect ratio %d', (aspectRatio) => {
  for (const view of Object.values(VIEWS)) {
    const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, aspectRatio);
    camera.position.set(...computeCameraPosition(view, aspectRatio));
    camera.lookAt(...view.target);
    camera.updateMatrixWorld();
    const expected = new Vector3(120, -80, 45).project(camera);
    const { x, y } = projectPoint([120, -80, 45], view, aspectRatio);
    expect(2 * x - 1).toBeCloseTo(expected.x, 9);
    expect(1 - 2 * y).toBeCloseTo(expected.y, 9);
  }
});

test('a label is centred on its point, and stays inside the viewport when the point leaves it', () => {
  const view = { target: [0, 0, 0], azimuthDeg: 0, elevationDeg: 0, frameHeightMm: 100 };
  const sizes = [{ width: 80, height: 20 }, view, { width: 320, height: 200 }];
  expect(computeLabelOrigin([0, 0, 0], ...sizes)).toEqual({ left: expect.closeTo(120), top: expect.closeTo(90) });
  expect(computeLabelOrigin([900, 900, 0], ...sizes)).toEqual({ left: 236, top: 4 });
});
