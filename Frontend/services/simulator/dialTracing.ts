import { COLLINEAR_POSE, type CouplingValues, type DialRole, type DialSetup } from '../domain';
import {
  computeDotProduct,
  intersectPlane,
  type Ray,
  scaleVector,
  subtractVectors,
  translatePoint,
  type Vector,
} from '../utils/vector';
import type { SimulatorState } from './kitModel';
import { computeTruePose } from './machineModel';
import { createMovableFrame, getAxisPoint, getRadialDirection, type ShaftFrame } from './shaftFrame';

export interface SimulatedDial {
  role: DialRole;
  /** Angle of the dial's bracket on its shaft; 180 for a dial opposite the other one. */
  mountingAngleDeg?: number;
  /** Slope by which gravity tips the bracket down about its clamp. */
  droopSlope?: number;
  faceDiameterMm?: number;
  faceSide?: DialSetup['faceSide'];
}

type MachineState = Pick<SimulatorState, 'machine' | 'shaft'>;

/** Gives a top-to-bottom sag of 0.06 mm at a reach of 300 mm. */
const DEFAULT_DROOP_SLOPE = 1e-4;
const DEFAULT_FACE_DIAMETER_MM = 200;
const HUB_RADIUS_MM = 125;

/** The frame about which a bracket turns: that of its shaft, tipped down toward the dial about the clamp. */
function createBracketFrame(pose: CouplingValues, clampMm: number, dialMm: number, droopSlope: number): ShaftFrame {
  const slope = -droopSlope * Math.sign(dialMm - clampMm);
  return createMovableFrame({
    ...pose,
    vOffsetMm: pose.vOffsetMm - slope * clampMm,
    vAngle: pose.vAngle + slope * 100,
  });
}

/** Distance along `ray`, which starts inside the cylinder of `radiusMm` about `frame`, to its surface. */
function intersectCylinder(ray: Ray, frame: ShaftFrame, radiusMm: number): number {
  const removeAxialPart = (vector: Vector): Vector =>
    translatePoint(vector, frame.axis, -computeDotProduct(vector, frame.axis));
  const origin = removeAxialPart(subtractVectors(ray.origin, frame.origin));
  const direction = removeAxialPart(ray.direction);
  const quadratic = computeDotProduct(direction, direction);
  const halfLinear = computeDotProduct(origin, direction);
  const constant = computeDotProduct(origin, origin) - radiusMm ** 2;
  return (Math.sqrt(halfLinear ** 2 - quadratic * constant) - halfLinear) / quadratic;
}

function tracePlunger({ machine, shaft }: MachineState, pose: CouplingValues, dial: SimulatedDial): number {
  const { mountingAngleDeg = 0, droopSlope = DEFAULT_DROOP_SLOPE, faceDiameterMm = DEFAULT_FACE_DIAMETER_MM } = dial;
  const { sToM, couplingToM } = machine.distances;
  const stationary = { pose: COLLINEAR_POSE, axialMm: couplingToM - sToM, angleDeg: shaft.angleDeg };
  const movable = { pose, axialMm: couplingToM, angleDeg: shaft.angleDeg + shaft.movableLeadDeg };
  const [carrier, target] = dial.role === 'stationaryDial' ? [movable, stationary] : [stationary, movable];

  const bracket = createBracketFrame(carrier.pose, carrier.axialMm, target.axialMm, droopSlope);
  const hub = createMovableFrame(target.pose);
  const radial = getRadialDirection(bracket, carrier.angleDeg + mountingAngleDeg);
  if (dial.role !== 'faceDial') {
    const plunger = { origin: getAxisPoint(bracket, target.axialMm), direction: radial };
    return intersectCylinder(plunger, hub, HUB_RADIUS_MM) - HUB_RADIUS_MM;
  }

  // The hub spans from the coupling centre to the M plane; each face pushes its plunger away from the hub.
  const [faceMm, outwardSign] = dial.faceSide === 'far' ? [couplingToM, 1] : [0, -1];
  const plunger = {
    origin: translatePoint(getAxisPoint(bracket, faceMm), radial, faceDiameterMm / 2),
    direction: scaleVector(bracket.axis, outwardSign),
  };
  return intersectPlane(plunger, getAxisPoint(hub, faceMm), hub.axis);
}

/** Travel of the dial's plunger in mm, positive when pushed in; 0 on collinear shafts without gravity. */
export function traceDial(state: MachineState, dial: SimulatedDial): number {
  return tracePlunger(state, computeTruePose(state.machine), dial);
}

/** The sag test: the bottom reading of the dial, zeroed at the top, with its bracket on a straight bar. */
export function traceSagTest({ machine, shaft }: MachineState, dial: SimulatedDial): number {
  const traceAtAngle = (angleDeg: number): number =>
    tracePlunger({ machine, shaft: { ...shaft, angleDeg, movableLeadDeg: 0 } }, COLLINEAR_POSE, {
      ...dial,
      mountingAngleDeg: 0,
    });
  return traceAtAngle(180) - traceAtAngle(0);
}
