import { isFootSoft } from '../alignment';
import { BASE_Y, BOLT_Y, DIAGRAM_WIDTH, MACHINE_SIDE, MOTOR_TOP, STATIONS } from '../diagram/machineParts';
import { type Diagram, drawCircle, drawPath, drawText, groupShapes, type Shape } from '../diagram/shapes';
import { FEET, type Foot, type FootValues, getFootPair, type LengthUnit, SUPPORTS } from '../domain';
import { alignmentText } from '../i18n/alignment';
import { limitsText } from '../i18n/corrections';
import { diagramText } from '../i18n/diagram';
import { softFootText } from '../i18n/softFoot';
import { formatLength } from '../units';

const FOOT_LABEL_Y = BASE_Y + 23;
const DIMENSION_Y = FOOT_LABEL_Y + 14;

/** Names the four foot pairs and, with `showsStationaryDistances`, marks the pump's two distances. */
export function createSupportDiagram(showsStationaryDistances = false): Diagram {
  const shapes: Shape[] = [
    ...MACHINE_SIDE,
    drawText(alignmentText.stationaryMachine, 92, -32, { isBold: true }),
    drawText(alignmentText.movableMachine, 324, -42, { isBold: true }),
    ...SUPPORTS.map((support) => {
      const label = support.toLowerCase().endsWith('front') ? limitsText.front : limitsText.rear;
      return drawText(label, STATIONS[support], FOOT_LABEL_Y, { fill: 'textMuted' });
    }),
  ];
  if (showsStationaryDistances) {
    const ticks = [STATIONS.stationaryRear, STATIONS.stationaryFront, STATIONS.coupling].map(
      (x) => `M${x} ${DIMENSION_Y - 7}v14`,
    );
    shapes.push(
      drawPath(`M${STATIONS.coupling} 0V${DIMENSION_Y}`, { stroke: 'accent', dashArray: '3 2' }),
      drawPath(`M${STATIONS.stationaryRear} ${DIMENSION_Y}H${STATIONS.coupling}${ticks.join('')}`, {
        stroke: 'accent',
        strokeWidth: 2.5,
      }),
    );
  }
  return {
    width: DIAGRAM_WIDTH,
    height: showsStationaryDistances ? 152 : 132,
    label: limitsText.supportDiagram,
    shapes: [groupShapes('translate(3 58)', shapes)],
  };
}

export interface FeetDiagramOptions {
  valuesMm: FootValues;
  limitMm: number;
  unit: LengthUnit;
  activeFoot?: Foot;
}

/** The motor from above, coupling at the top, with each foot's soft-foot value. */
export function createFeetDiagram({ valuesMm, limitMm, unit, activeFoot }: FeetDiagramOptions): Diagram {
  const centerX = DIAGRAM_WIDTH / 2;
  const axialScale = 0.8;
  const topY = -STATIONS.coupling * axialScale;
  const describeFoot = (foot: Foot): string => {
    const valueMm = valuesMm[foot];
    if (valueMm === undefined) return softFootText.notChecked;
    return `${isFootSoft(valueMm, limitMm) ? softFootText.soft : softFootText.flat}: ${formatLength(valueMm, unit)}`;
  };
  const footShapes = FEET.flatMap((foot) => {
    const side = foot.endsWith('Left') ? -1 : 1;
    const y = topY + STATIONS[getFootPair(foot)] * axialScale;
    const textX = centerX + side * (BOLT_Y + 22);
    const anchor = side < 0 ? 'end' : 'start';
    const statusColor = isFootSoft(valuesMm[foot], limitMm) ? 'fail' : 'ok';
    const color = valuesMm[foot] === undefined ? 'textMuted' : statusColor;
    const isActive = foot === activeFoot;
    return [
      drawCircle(centerX + side * BOLT_Y, y, 6, { fill: color }),
      ...(isActive ? [drawCircle(centerX + side * BOLT_Y, y, 14, { stroke: 'accent', strokeWidth: 4 })] : []),
      drawText(softFootText.foot[foot], textX, y - 4, {
        anchor,
        fontSize: 14,
        isBold: isActive,
        fill: isActive ? 'accent' : 'text',
      }),
      drawText(describeFoot(foot), textX, y + 14, {
        anchor,
        fontSize: 15,
        isBold: valuesMm[foot] !== undefined,
        fill: color,
      }),
    ];
  });
  return {
    width: DIAGRAM_WIDTH,
    height: 174,
    label: softFootText.formatDiagram(
      FEET.map((foot) => `${softFootText.foot[foot]}, ${describeFoot(foot)}`).join('. '),
    ),
    shapes: [
      groupShapes(`translate(${centerX} ${topY}) rotate(90) scale(${axialScale} 1)`, MOTOR_TOP),
      ...footShapes,
      drawText(diagramText.viewer, centerX, 170, { fill: 'textMuted' }),
    ],
  };
}
