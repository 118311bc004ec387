import type { CorrectionView } from '../alignment';
import type { Clock, Unsubscribe } from '../device/clock';
import type { LengthUnit } from '../domain';
import { describeSpeech } from '../i18n/correct';

interface AnnouncerDependencies {
  getView: () => CorrectionView;
  speakText: (text: string) => void;
  clock: Clock;
  unit: LengthUnit;
}

const POLL_PERIOD_MS = 300;
/** Long enough for two moves to be spoken in full. */
const MIN_REPEAT_INTERVAL_MS = 6000;
/** Above the flicker of the last displayed digit. */
const MIN_ANNOUNCED_CHANGE_MM = 0.015;

function getStatusKey({ plane, mode, reading, isWithinTolerance }: CorrectionView): string {
  return [plane, mode, isWithinTolerance, reading?.state === 'unavailable' && reading.reason].join();
}

function haveMovesChanged(view: CorrectionView, spoken: CorrectionView): boolean {
  return ([0, 1] as const).some(
    (index) => Math.abs(view.moves[index].moveMm - spoken.moves[index].moveMm) >= MIN_ANNOUNCED_CHANGE_MM,
  );
}

/** Speaks a new status once it has lasted one poll, and the remaining move when it has changed. */
export function startMoveAnnouncer({ getView, speakText, clock, unit }: AnnouncerDependencies): Unsubscribe {
  let previousStatusKey = '';
  let spoken: { view: CorrectionView; timeMs: number } | null = null;
  return clock.scheduleInterval(() => {
    const view = getView();
    const statusKey = getStatusKey(view);
    const isSettled = statusKey === previousStatusKey;
    previousStatusKey = statusKey;
    if (!isSettled || (view.reading?.state === 'unavailable' && view.reading.reason === 'turning')) return;

    const timeMs = clock.getTimeMs();
    if (spoken && getStatusKey(spoken.view) === statusKey) {
      const isDue = timeMs - spoken.timeMs >= MIN_REPEAT_INTERVAL_MS;
      if (!isDue || view.isWithinTolerance || !haveMovesChanged(view, spoken.view)) return;
    }
    spoken = { view, timeMs };
    speakText(describeSpeech(view, unit));
  }, POLL_PERIOD_MS);
}
