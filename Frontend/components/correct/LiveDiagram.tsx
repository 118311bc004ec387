import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CorrectionView, FootMove, PlanRequest } from '../../services/alignment';
import type { LiveCorrection } from '../../services/corrections/liveCorrection';
import { PLANE_KEYS } from '../../services/domain';
import { PlaneDiagram } from '../diagram/PlaneDiagram';

interface DiagramOptions {
  request: PlanRequest;
  fullScaleMm: number;
  isTall: boolean;
  maxHeight: number;
}

type ViewDiagramProps = DiagramOptions & { view: CorrectionView };

/** Draws no arrow, and keeps the room for one. */
const NO_MOVE: FootMove = { direction: 'none', amountMm: 0 };
/** Of `fullScaleMm`; about a third of a pixel on a phone. */
const MIN_VISIBLE_CHANGE_RATIO = 0.02;

function areDiagramPropsEqual(previous: ViewDiagramProps, next: ViewDiagramProps): boolean {
  const serializeState = ({ view, fullScaleMm, maxHeight }: ViewDiagramProps): string =>
    [
      fullScaleMm,
      maxHeight,
      view.plane,
      view.mode,
      view.status,
      ...view.moves.map(({ move }) => move.direction),
    ].join();
  const { offset, rear } = PLANE_KEYS[next.view.plane];
  const changesMm = [offset, rear].map((key) =>
    Math.abs(next.view.result.deviation[key] - previous.view.result.deviation[key]),
  );
  return (
    previous.request === next.request &&
    serializeState(previous) === serializeState(next) &&
    Math.max(...changesMm) < MIN_VISIBLE_CHANGE_RATIO * next.fullScaleMm
  );
}

const ViewDiagram = memo(function ViewDiagramElement({ view, request, ...options }: ViewDiagramProps): ReactElement {
  const { plane, mode, result, moves, isWithinTolerance } = view;
  return (
    <PlaneDiagram
      plane={plane}
      result={result}
      tolerance={request.tolerance}
      feet={request.feet}
      moves={isWithinTolerance ? moves.map(({ support }) => ({ support, move: NO_MOVE })) : moves}
      isNeutral={mode !== 'live'}
      isCompact
      {...options}
    />
  );
}, areDiagramPropsEqual);

/** The machine as it moves. Noise alone does not redraw it. */
export function LiveDiagram({ store, ...options }: DiagramOptions & { store: LiveCorrection['view'] }): ReactElement {
  return <ViewDiagram view={useStore(store)} {...options} />;
}
