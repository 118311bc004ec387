import { type ReactElement, useMemo } from 'react';

import type { LaserCapture } from '../../hooks/useLaserCapture';
import { useWindowValue } from '../../hooks/useSampleWindow';
import { listPermittedSectors } from '../../services/capture/captureRules';
import {
  DIAL_SIZE,
  drawCheckMark,
  drawDialFace,
  drawMountedUnit,
  drawSector,
  drawTargetMark,
  rotateOnDial,
} from '../../services/capture/shaftDialShapes';
import { measureText } from '../../services/i18n/measure';
import { Drawing } from '../diagram/Drawing';

/** The permitted sectors depend on the way turned, and are recomputed after this much rotation. */
const SECTOR_UPDATE_STEP_DEG = 90;

interface ShaftDialProps {
  capture: LaserCapture;
  suggestedAngleDeg: number | null;
}

/** Blue marks where the next reading may be taken or, in a sweep, the arc covered so far. */
export function ShaftDial({ capture, suggestedAngleDeg }: ShaftDialProps): ReactElement {
  const { task, readings, trace } = capture.context;
  const { angleDeg, centerRotationDeg, ...sweptSector } = useWindowValue(capture.sampleWindow, (snapshot) => ({
    angleDeg: snapshot.angleDeg === null ? null : Math.round(snapshot.angleDeg) % 360,
    centerRotationDeg: Math.round(trace.getRotationDeg() / SECTOR_UPDATE_STEP_DEG) * SECTOR_UPDATE_STEP_DEG || 0,
    startDeg: Math.round(trace.getSweptSector()?.startDeg ?? 0),
    endDeg: Math.round(trace.getSweptSector()?.endDeg ?? 0),
  }));
  const mountedUnit = useMemo(() => drawMountedUnit(), []);
  const face = useMemo(() => {
    const sectors = task === 'reading' ? listPermittedSectors(readings, centerRotationDeg) : [];
    return [...drawDialFace(), ...sectors.map((sector) => drawSector(sector, 'accent'))];
  }, [task, readings, centerRotationDeg]);
  const marks = useMemo(() => {
    const checkMarks = readings.map((reading) => drawCheckMark(reading.angleDeg));
    return suggestedAngleDeg === null ? checkMarks : [...checkMarks, drawTargetMark(suggestedAngleDeg)];
  }, [readings, suggestedAngleDeg]);

  const shapes = [
    ...face,
    ...(task === 'sweepEnd' ? [drawSector(sweptSector, 'accent')] : []),
    ...(angleDeg === null ? [] : [rotateOnDial(mountedUnit, angleDeg)]),
    ...marks,
  ];
  return <Drawing diagram={{ width: DIAL_SIZE, height: DIAL_SIZE, label: measureText.dialLabel, shapes }} />;
}
