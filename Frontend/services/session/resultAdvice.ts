import type { AlignmentResult, AlignmentSession, AlignmentStatus, Measurement } from '../domain';
import { alignmentText } from '../i18n/alignment';
import { qualityText } from '../i18n/measurementQuality';
import { resultsText } from '../i18n/results';
import { listCautions } from '../report/verdict';
import { acceptsEvent, type SessionEvent } from './sessionReducer';
import { compareWithPreviousRun, hasUnmeasuredCorrection } from './sessionResults';

type ActionName = 'measure' | 'correct' | 'finish';

/** Whether the machine was moved, which only the user knows. */
interface MoveStatement {
  label: string;
  event: SessionEvent;
}

interface ResultAdvice {
  status: AlignmentStatus;
  title: string;
  message: string;
  /** Most likely first. */
  actionNames: [ActionName, ActionName, ActionName];
  statement: MoveStatement | null;
}

const ACTION_NAMES: Record<AlignmentStatus, ResultAdvice['actionNames']> = {
  ok: ['finish', 'measure', 'correct'],
  warn: ['correct', 'measure', 'finish'],
  fail: ['correct', 'measure', 'finish'],
  inconclusive: ['measure', 'finish', 'correct'],
};

/** The verdict on the session's last `measurement`, graded as `result`, and what to do next. */
export function describeResult(
  session: AlignmentSession,
  measurement: Measurement,
  result: AlignmentResult,
): ResultAdvice {
  const createMoveStatement = (label: string, event: SessionEvent): MoveStatement | null =>
    acceptsEvent(session, event) ? { label, event } : null;

  if (hasUnmeasuredCorrection(session)) {
    return {
      status: 'inconclusive',
      title: resultsText.outdatedTitle,
      message: resultsText.outdatedMessage,
      actionNames: ['measure', 'correct', 'finish'],
      statement: createMoveStatement(resultsText.cancelCorrection, { type: 'correctionCancelled' }),
    };
  }
  const { status } = result;
  const cautions = listCautions(session, result);
  const hasDisagreeingRuns = Boolean(compareWithPreviousRun(session, measurement)?.length);
  const adviceStatus = hasDisagreeingRuns ? 'inconclusive' : status;
  const isPassWithCautions = adviceStatus === 'ok' && cautions.length > 0;
  return {
    status,
    title: alignmentText.status[status],
    message: (isPassWithCautions ? cautions : [...cautions, resultsText.advice[adviceStatus]]).join(' '),
    actionNames: ACTION_NAMES[adviceStatus],
    statement: hasDisagreeingRuns ? createMoveStatement(qualityText.declareMove, { type: 'moveDeclared' }) : null,
  };
}
