import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import type { AlignmentStatus, LengthUnit } from '../../services/domain';
import { kitText } from '../../services/i18n/kit';
import { type BeamZone, classifyBeam, EDGE_RATIO } from '../../services/kit/beamZone';
import type { UnitSample, UnitStatus } from '../../services/kit/KitLink';
import { formatLength } from '../../services/units';
import { Column } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing, typography } from '../ui/tokens';

const DETECTOR_HEIGHT = 140;
const BEAM_THICKNESS = 4;
/** Closer than this to the centre, further aiming gains nothing. */
const CENTRE_TOLERANCE_MM = 1;

const ZONE_TONES: Record<BeamZone, AlignmentStatus> = { inRange: 'ok', nearEdge: 'warn', outOfRange: 'fail' };

const useStyles = createStyles(({ colors }) => ({
  gauge: { flex: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  housing: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: colors.machineOutline,
    backgroundColor: colors.machineBody,
  },
  detector: {
    width: 36,
    height: DETECTOR_HEIGHT,
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.machineOutline,
    backgroundColor: colors.surface,
  },
  edgeZone: { height: (DETECTOR_HEIGHT * (1 - EDGE_RATIO)) / 2, backgroundColor: colors.warnSoft },
  centreMark: { height: 1, marginHorizontal: -spacing.md, backgroundColor: colors.machineOutline },
  beam: {
    position: 'absolute',
    left: -spacing.xxl,
    right: -spacing.xxl,
    height: BEAM_THICKNESS,
    marginTop: -BEAM_THICKNESS / 2,
    borderRadius: radii.round,
    backgroundColor: colors.laser,
  },
  rods: { width: 52, height: spacing.sm, borderLeftWidth: 3, borderRightWidth: 3, borderColor: colors.machineOutline },
  shaft: {
    width: 104,
    height: spacing.sm,
    borderWidth: 1,
    borderColor: colors.machineOutline,
    backgroundColor: colors.machineDetail,
  },
  // Two lines, so that the sheet keeps its height while the beam moves.
  position: { minHeight: 2 * typography.caption.lineHeight },
}));

function describePosition(detectorMm: number, unit: LengthUnit): string {
  if (Math.abs(detectorMm) < CENTRE_TOLERANCE_MM) return kitText.beamCentred;
  const distance = formatLength(Math.abs(detectorMm), unit);
  return detectorMm > 0 ? kitText.formatBeamOutward(distance) : kitText.formatBeamInward(distance);
}

/** The face of one unit above its shaft, with the other unit's beam on it. `sample` is null when stale. */
export function DetectorGauge({ unit, sample }: { unit: UnitStatus; sample: UnitSample | null }): ReactElement {
  const styles = useStyles();
  const lengthUnit = useLengthUnit();
  const title = kitText.formatDetectorTitle(unit.role);
  const zone = sample && classifyBeam(sample, unit.model);
  const tone = zone ? ZONE_TONES[zone] : 'inconclusive';
  const detectorMm = sample && !sample.isOutOfRange ? sample.detectorMm : null;
  return (
    <Panel role="group" aria-label={title} style={styles.gauge}>
      <Column gap="none">
        <Text variant="strong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {kitText.beamSource[unit.role]}
        </Text>
      </Column>
      <Column aria-hidden gap="none" align="center">
        <View style={styles.housing}>
          <View style={styles.detector}>
            <View style={styles.edgeZone} />
            <View style={styles.centreMark} />
            <View style={styles.edgeZone} />
            {detectorMm !== null && (
              <View style={[styles.beam, { top: `${50 * (1 - detectorMm / unit.model.detectorHalfRangeMm)}%` }]} />
            )}
          </View>
        </View>
        <View style={styles.rods} />
        <View style={styles.shaft} />
      </Column>
      <View>
        <Badge tone={tone} icon={STATUS_ICONS[tone]} label={zone ? kitText.beamZone[zone] : kitText.noSignal} />
      </View>
      <Text variant="caption" color="textMuted" align="center" style={styles.position}>
        {detectorMm === null ? '' : describePosition(detectorMm, lengthUnit)}
      </Text>
    </Panel>
  );
}
