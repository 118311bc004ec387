import { Box3, Group, PerspectiveCamera, Ray, Vector3 } from 'three';

import { computeFootMove } from '../../../services/alignment';
import { FEET, FOOT_PAIRS, getFootPair } from '../../../services/domain';
import { computeCameraPosition, FIELD_OF_VIEW_DEG, FRAME_ASPECT_RATIO } from '../../../services/guide/camera';
import { getGuideStep, GUIDE_STEP_IDS, removeLaserKit } from '../../../services/guide/guideSteps';
import { FOOT_BOLT_Z, FOOT_BOTTOM_Y, FOOT_EDGE_Z, FOOT_X, getFootPoint } from '../../../services/guide/layout';
import { VIEWS } from '../../../services/guide/steps/views';
import { CAMERA_MOVE_S, computeSceneState, getStepDuration, scheduleItems } from '../../../services/guide/timeline';
import { BEAM_LENGTH, BEAM_OFFSETS_Y, UNIT_FACE_X } from '../model/kit';
import { getMeshData } from '../model/meshData';
import { SCENE_GRAPH } from './sceneGraph';
import { applyPose, listModels } from './sceneNode';

function buildObject(node, values) {
  const object = Object.assign(new Group(), { name: node.name, userData: { model: node.model } });
  applyPose(object, node.getPose?.(values) ?? {});
  for (const child of node.children ?? []) object.add(buildObject(child, values));
  return object;
}

/** Poses the scene with three's own transforms and camera, independently of the app's projection. */
function poseScene(step, timeS, viewOverride?) {
  const state = computeSceneState(step, timeS);
  const view = viewOverride ?? state.view;
  const root = buildObject(SCENE_GRAPH, state.values);
  root.updateMatrixWorld();
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, FRAME_ASPECT_RATIO, 1, 10_000);
  camera.position.set(...computeCameraPosition(view, FRAME_ASPECT_RATIO));
  camera.lookAt(...view.target);
  camera.updateMatrixWorld();
  const drawnObjects = [];
  root.traverseVisible((object) => object.userData.model && drawnObjects.push(object));
  const getWorldPoint = (name, point = [0, 0, 0]) => root.getObjectByName(name).localToWorld(new Vector3(...point));
  return {
    labels: state.labels,
    camera,
    drawnObjects,
    getWorldPoint,
    /** Normalised device coordinates: x to the right and y up. */
    getScreenPoint: (name, point?) => getWorldPoint(name, point).project(camera),
    isDrawn: (name) => drawnObjects.some((object) => object.name === name),
  };
}

function createJobStep(plane, deviationsMm) {
  const moves = {
    front: computeFootMove(deviationsMm.front, plane, 'mm'),
    rear: computeFootMove(deviationsMm.rear, plane, 'mm'),
  };
  return getGuideStep(plane === 'vertical' ? 'shim' : 'moveSideways', { moves, unit: 'mm' });
}

function getSign(value, tolerance) {
  return Math.abs(value) <= tolerance ? 0 : Math.sign(value);
}

function listSampleTimes(step, intervalS) {
  return Array.from({ length: Math.floor(getStepDuration(step) / intervalS) + 1 }, (_, index) => index * intervalS);
}

const DEVIATIONS_MM = [0.3, 0, -0.3].flatMap((front) => [0.5, 0, -0.1].map((rear) => ({ front, rear })));

describe.each(DEVIATIONS_MM)('feet at $front mm (front) and $rear mm (rear)', (deviationsMm) => {
  test('a high foot loses a shim and sinks on screen; a low foot gains one and rises', () => {
    const step = createJobStep('vertical', deviationsMm);
    const before = poseScene(step, 0, VIEWS.feet);
    const after = poseScene(step, getStepDuration(step));
    for (const foot of FEET) {
      const pair = getFootPair(foot);
      const expectedSign = getSign(-deviationsMm[pair], 0);
      const sole = getFootPoint(foot, FOOT_BOTTOM_Y, FOOT_BOLT_Z);
      expect(getSign(after.getScreenPoint('motor', sole).y - before.getScreenPoint('motor', sole).y, 0.002)).toBe(
        expectedSign,
      );
      expect([before.isDrawn(`${foot}Shim`), after.isDrawn(`${foot}Shim`)]).toEqual([
        expectedSign < 0,
        expectedSign > 0,
      ]);

      const arrow = `${pair}VerticalArrow`;
      const arrowSign = Math.sign(after.getScreenPoint(arrow, [0, 50, 0]).y - after.getScreenPoint(arrow).y);
      expect(after.isDrawn(arrow) ? arrowSign : 0).toBe(expectedSign);

      for (const scene of [before, after]) {
        const topShim = scene.isDrawn(`${foot}Shim`) ? `${foot}Shim` : `${foot}ShimStack`;
        expect(scene.getWorldPoint('motor', sole).y).toBeCloseTo(scene.getWorldPoint(topShim, [0, 1, 0]).y, 0);
      }
    }
  });

  test('seen from behind the motor, a foot that is to the right is pushed to the left of the screen', () => {
    const step = createJobStep('horizontal', deviationsMm);
    const before = poseScene(step, CAMERA_MOVE_S);
    const after = poseScene(step, getStepDuration(step));
    expect(after.camera.position.x).toBeGreaterThan(FOOT_X.rear);
    expect(after.camera.position.z).toBeCloseTo(0);
    for (const pair of FOOT_PAIRS) {
      const expectedSign = getSign(-deviationsMm[pair], 0);
      const centre = [FOOT_X[pair], 0, 0];
      expect(getSign(after.getScreenPoint('motor', centre).x - before.getScreenPoint('motor', centre).x, 1e-4)).toBe(
        expectedSign,
      );

      const arrow = `${pair}HorizontalArrow`;
      const arrowSign = Math.sign(after.getScreenPoint(arrow, [0, 50, 0]).x - after.getScreenPoint(arrow).x);
      expect(after.isDrawn(arrow) ? arrowSign : 0).toBe(expectedSign);

      const touchingFeet = [`${pair}Left`, `${pair}Right`].filter((foot) => {
        const footSide = after.getWorldPoint('motor', getFootPoint(foot, 0, FOOT_EDGE_Z));
        return Math.abs(after.getWorldPoint(`${foot}JackScrew`).z - footSide.z) < 0.1;
      });
      const pushingSides = touchingFeet.map((foot) => Math.sign(after.getScreenPoint(`${foot}JackScrew`).x));
      expect(pushingSides).toEqual(expectedSign === 0 ? [] : [-expectedSign]);
    }
  });
});

test('the Left and Right labels, and 3 o’clock, are on their own sides of the screen', () => {
  const step = getGuideStep('moveSideways');
  const timeS = scheduleItems(step.cues)[1].endS - 0.1;
  const scene = poseScene(step, timeS);
  const getLabelX = (text) =>
    scene.getScreenPoint('pumpSet', scene.labels.find((label) => label.text === text).position).x;
  expect(getLabelX('Left')).toBeLessThan(0);
  expect(getLabelX('Right')).toBeGreaterThan(0);
  expect(computeSceneState(step, timeS).values.shaftAngleDeg).toBe(90);
  expect(scene.getScreenPoint('movableUnit').x).toBeGreaterThan(0);
});

test('the default view has the pump and S on the left, and the motor and M on the right', () => {
  const scene = poseScene(getGuideStep('distances'), 0, VIEWS.overview);
  const screenPositions = [
    scene.getScreenPoint('pump', [-545, 0, 0]),
    scene.getScreenPoint('stationaryUnit'),
    scene.getScreenPoint('movableUnit'),
    scene.getScreenPoint('frontLeftBolt'),
    scene.getScreenPoint('rearLeftBolt'),
  ].map(({ x }) => x);
  expect(screenPositions).toEqual([...screenPositions].sort((first, second) => first - second));
});

test.each([
  ['stationary', 'movable', 1],
  ['movable', 'stationary', 2],
])('aiming brings the %s beam to the middle of the %s detector', (source, target, cueIndex) => {
  const step = getGuideStep('aimLasers');
  const { startS, endS } = scheduleItems(step.cues)[cueIndex];
  const measureError = (scene) =>
    scene
      .getWorldPoint(`${source}Beam`, [BEAM_LENGTH, 0, 0])
      .distanceTo(scene.getWorldPoint(`${target}Unit`, [UNIT_FACE_X, BEAM_OFFSETS_Y[source], 0]));
  expect(measureError(poseScene(step, startS))).toBeGreaterThan(10);
  expect(measureError(poseScene(step, endS))).toBeCloseTo(0);
});

test.each(['shim', 'moveSideways'])(
  'in a job without the laser kit, step %s neither shows nor names the units',
  (stepId) => {
    const step = removeLaserKit(getGuideStep(stepId));
    expect(poseScene(step, 0).drawnObjects.filter(({ name }) => /Unit|Beam|Bracket/.test(name))).toEqual([]);
    expect(step.cues.filter(({ caption }) => caption.includes('units'))).toEqual([]);
  },
);

test('no frame exceeds the draw call budget, and the model stays within the triangle budget', () => {
  const drawCallCounts = GUIDE_STEP_IDS.map((stepId) => getGuideStep(stepId)).flatMap((step) =>
    listSampleTimes(step, 1).map((timeS) => poseScene(step, timeS).drawnObjects.length),
  );
  const triangleCount = listModels(SCENE_GRAPH).reduce((sum, model) => sum + getMeshData(model).indices.length / 3, 0);
  expect(Math.max(...drawCallCounts)).toBeLessThanOrEqual(50);
  expect(triangleCount).toBeLessThanOrEqual(45_000);
});

describe('interference', () => {
  /** Parts that rest on each other may overlap by this much. */
  const CONTACT_TOLERANCE_MM = 2.5;
  const RAY_DIRECTION = new Vector3(0.31, 0.87, 0.38).normalize();
  const CLEARANCE_RULES = [
    [/Unit$|Bracket$|Chain$|Wrench$|Arrow$|^guard$/, /^(pump|motor|baseplate|cable)$/],
    [/Bracket$|Chain$|^guard$/, /Shaft$/],
    [/^motorShaft$/, /^pumpShaft$/],
    [/^strapWrench$/, /Unit$|Bracket$/],
    [/Bolt$|LiftingScrew$/, /Shim$|ShimStack$/],
    [/LiftingScrew$/, /Wrench$/],
    [/JackScrew$/, /^motor$/],
    [/^motor$/, /^baseplate$/],
  ];
  const solidsByModel = new Map(listModels(SCENE_GRAPH).map((model) => [model, model().map(triangulateSolid)]));
  const checkedPlacements = new Set();

  function triangulateSolid(solid) {
    const { positions, indices } = getMeshData(() => [solid]);
    const corners = Array.from(indices, (index) => new Vector3().fromArray(positions, 3 * index));
    const box = new Box3().setFromArray(positions);
    const centre = box.getCenter(new Vector3());
    const core = box.clone().expandByScalar(-CONTACT_TOLERANCE_MM).expandByPoint(centre);
    const createProbes = (fraction) =>
      solid.rings.flat().map((point) => new Vector3(...point).lerp(centre, fraction).clamp(core.min, core.max));
    // Interior points also catch a long solid that passes right through a thin one.
    const interiorProbes = [0.25, 0.5].flatMap(createProbes).filter((probe) => containsPoint({ box, corners }, probe));
    const probes = [...createProbes(0), ...interiorProbes];
    return { corners, box, probes };
  }

  function containsPoint({ box, corners }, point) {
    if (!box.containsPoint(point)) return false;
    const ray = new Ray(point, RAY_DIRECTION);
    let crossingCount = 0;
    for (let index = 0; index < corners.length; index += 3) {
      if (ray.intersectTriangle(corners[index], corners[index + 1], corners[index + 2], false, new Vector3()))
        crossingCount += 1;
    }
    return crossingCount % 2 === 1;
  }

  function isIntersecting(part, obstacle) {
    const matrix = obstacle.matrixWorld.clone().invert().multiply(part.matrixWorld);
    const placement = [part.name, obstacle.name, ...matrix.elements.map((value) => value.toFixed(3))].join();
    if (checkedPlacements.has(placement)) return false;
    checkedPlacements.add(placement);
    return solidsByModel.get(part.userData.model).some(({ box, probes }) => {
      const movedBox = box.clone().applyMatrix4(matrix);
      return solidsByModel
        .get(obstacle.userData.model)
        .some(
          (solid) =>
            solid.box.intersectsBox(movedBox) &&
            probes.some((probe) => containsPoint(solid, probe.clone().applyMatrix4(matrix))),
        );
    });
  }

  function listIntersections(step) {
    return listSampleTimes(step, 0.25).flatMap((timeS) => {
      const { drawnObjects } = poseScene(step, timeS);
      const selectObjects = (pattern) => drawnObjects.filter(({ name }) => pattern.test(name));
      return CLEARANCE_RULES.flatMap(([partPattern, obstaclePattern]) =>
        selectObjects(partPattern).flatMap((part) =>
          selectObjects(obstaclePattern)
            .filter((obstacle) => isIntersecting(part, obstacle))
            .map((obstacle) => `${part.name} in ${obstacle.name} at ${timeS} s`),
        ),
      );
    });
  }

  test('is detected when a unit is turned into the baseplate', () => {
    const step = { ...getGuideStep('distances'), initialValues: { shaftAngleDeg: 180, stationaryRaiseMm: 50 } };
    expect(listIntersections(step)).toContain('stationaryUnit in baseplate at 0 s');
  });

  test.each(GUIDE_STEP_IDS)('is absent from step %s', (stepId) => {
    expect(listIntersections(getGuideStep(stepId))).toEqual([]);
  });

  test.each(['vertical', 'horizontal'])('is absent from the steepest %s moves', (plane) => {
    expect(listIntersections(createJobStep(plane, { front: 9, rear: -9 }))).toEqual([]);
    expect(listIntersections(createJobStep(plane, { front: -9, rear: 0 }))).toEqual([]);
  });
});
