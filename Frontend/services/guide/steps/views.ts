import type { FootPair } from '../../domain';
import type { CameraView } from '../camera';
import { FOOT_TOP_Y, FOOT_X, ISOLATOR_POSITION, type Point, SIDE_SIGNS } from '../layout';

function createView(target: Point, azimuthDeg: number, elevationDeg: number, frameHeightMm: number): CameraView {
  return { target, azimuthDeg, elevationDeg, frameHeightMm };
}

const [ISOLATOR_X, ISOLATOR_Y, ISOLATOR_Z] = ISOLATOR_POSITION;

export const VIEWS = {
  overview: createView([20, -50, 0], -12, 16, 1380),
  overviewFromPump: createView([-90, -70, 0], -34, 18, 1300),
  isolator: createView([ISOLATOR_X, ISOLATOR_Y - 45, ISOLATOR_Z], 6, 12, 470),
  guard: createView([20, -10, 0], 14, 18, 820),
  brackets: createView([0, 105, 0], 12, 16, 520),
  chains: createView([0, 15, 0], 24, 8, 330),
  units: createView([0, 150, 0], 10, 14, 560),
  unitsClose: createView([0, 120, 0], 18, 12, 420),
  alongShafts: createView([0, 165, 0], 90, 21, 420),
  beams: createView([0, 130, 0], 14, 28, 400),
  movableDetector: createView([45, 180, 0], -44, 17, 290),
  stationaryDetector: createView([-15, 176, 0], 46, 17, 310),
  upperDimensions: createView([0, 150, 0], 0, 8, 540),
  lowerDimensions: createView([400, 10, 150], 0, 12, 620),
  sweep: createView([0, 80, 0], 40, 34, 680),
  feet: createView([495, -165, 200], 0, 13, 450),
  frontFoot: createView([300, -160, 200], -36, 14, 340),
  rearFoot: createView([690, -160, 200], 36, 14, 340),
  motor: createView([400, -20, 100], 10, 14, 760),
  behindMotor: createView([440, -30, 0], 90, 54, 940),
  bolts: createView([480, -90, 0], 90, 64, 860),
} satisfies Record<string, CameraView>;

/** Both jack screws of `pair` and the arrow beside the pushing one, from behind. Positive `travelMm` is to the right. */
export function createPushView(pair: FootPair, travelMm: number): CameraView {
  return createView([FOOT_X[pair], FOOT_TOP_Y, SIDE_SIGNS.left * Math.sign(travelMm) * 90], 90, 70, 570);
}
