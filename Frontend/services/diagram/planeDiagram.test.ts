import fc from 'fast-check';

import { gradeAlignment, projectToFeet } from '../alignment';
import { COLLINEAR_POSE } from '../domain';
import { DIAGRAM_WIDTH, STATIONS } from './machineParts';
import { computeDrawnLine, createPlaneDiagram } from './planeDiagram';
import { drawText } from './shapes';
import { renderSvgMarkup } from './svgMarkup';

const FEET = { frontMm: 350, rearMm: 750 };
const TOLERANCE = { offsetMm: 0.07, angleMmPer100: 0.07 };

function applyTransform(transform, point) {
  return [...transform.matchAll(/(\w+)\(([^)]*)\)/g)].reduceRight(({ x, y }, [, name, parameters]) => {
    const [first, second = 0, third = 0] = parameters.split(' ').map(Number);
    if (name === 'translate') return { x: x + first, y: y + second };
    if (name === 'scale') return { x: x * first, y: y * second };
    const [cosine, sine] = [Math.cos, Math.sin].map((evaluate) => evaluate((first * Math.PI) / 180));
    return {
      x: second + (x - second) * cosine - (y - third) * sine,
      y: third + (x - second) * sine + (y - third) * cosine,
    };
  }, point);
}

/** Screen positions of `point`, in the coordinates of each path that satisfies `predicate`. */
function findScreenPoints(shapes, predicate, point) {
  return shapes.flatMap((shape) => {
    if (shape.kind !== 'group') return predicate(shape) ? [point] : [];
    return findScreenPoints(shape.children, predicate, point).map((inner) => applyTransform(shape.transform, inner));
  });
}

function measureDiagram(plane, pose) {
  const values = projectToFeet({ ...COLLINEAR_POSE, ...pose }, FEET);
  const result = gradeAlignment({ values, uncertainty: null }, TOLERANCE);
  const { shapes, label } = createPlaneDiagram({ plane, result, tolerance: TOLERANCE, feet: FEET, unit: 'mm' });
  const rearPoint = { x: STATIONS.rear, y: 0 };
  const isArrow = (shape) => shape.fill === 'accent';
  return {
    label,
    motor: findScreenPoints(shapes, (shape) => shape.stroke === 'fail', rearPoint)[0],
    reference: findScreenPoints(shapes, (shape) => shape.dashArray, rearPoint)[0],
    arrowCenter: findScreenPoints(shapes, isArrow, { x: 0, y: 0 })[1],
    arrowTip: findScreenPoints(shapes, isArrow, { x: 0, y: -13 })[1],
  };
}

test.each([{ vOffsetMm: 0.5 }, { vAngle: 0.2 }])(
  'a motor that is high by %p is drawn high, with arrows down',
  (pose) => {
    const { motor, reference, arrowCenter, arrowTip, label } = measureDiagram('vertical', pose);
    expect(motor.y).toBeLessThan(reference.y - 5);
    expect(arrowTip.y).toBeGreaterThan(arrowCenter.y + 5);
    expect(label).toMatch(/Rear feet: Remove/);
  },
);

test.each([{ hOffsetMm: 0.5 }, { hAngle: 0.2 }])(
  'a motor that is right by %p is drawn right, with arrows left',
  (pose) => {
    const { motor, reference, arrowCenter, arrowTip, label } = measureDiagram('horizontal', pose);
    expect(motor.x).toBeGreaterThan(reference.x + 5);
    expect(arrowTip.x).toBeLessThan(arrowCenter.x - 5);
    expect(arrowCenter.x).toBeLessThan(DIAGRAM_WIDTH / 2);
    expect(label).toMatch(/Rear feet: Move .* left/);
  },
);

test('the drawn centreline has the true sign at the coupling and at both foot pairs', () => {
  const positions = fc.integer({ min: -200, max: 200 }).map((step) => step / 100 + 0.003);
  const lengths = fc.integer({ min: 80, max: 1500 });
  const drawnFraction = (STATIONS.front - STATIONS.coupling) / (STATIONS.rear - STATIONS.coupling);
  fc.assert(
    fc.property(positions, positions, lengths, lengths, (offsetMm, frontMm, frontDistanceMm, spanMm) => {
      const feet = { frontMm: frontDistanceMm, rearMm: frontDistanceMm + spanMm };
      const rearMm = offsetMm + ((frontMm - offsetMm) * feet.rearMm) / feet.frontMm;
      const line = computeDrawnLine(offsetMm, rearMm, feet);
      const drawnFrontMm = line.couplingMm + (line.rearMm - line.couplingMm) * drawnFraction;
      expect([line.couplingMm, drawnFrontMm, line.rearMm].map(Math.sign)).toEqual(
        [offsetMm, frontMm, rearMm].map(Math.sign),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('markup in a label or text stays text', () => {
  const markup = renderSvgMarkup({ width: 1, height: 1, label: '"><b>', shapes: [drawText('<i>&', 0, 0)] });
  expect(markup).toContain('aria-label="&quot;&gt;&lt;b&gt;"');
  expect(markup).toContain('>&lt;i&gt;&amp;</text>');
});
