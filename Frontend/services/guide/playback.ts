import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyOrbit, type Orbit } from './camera';
import { computeSceneState, getStepDuration, type GuideStep, type SceneState, scheduleItems } from './timeline';

export interface PlaybackState {
  status: 'playing' | 'paused' | 'ended';
  timeS: number;
  orbit: Orbit;
  /** Includes `orbit`. It keeps its identity while nothing moves, so that no frame is drawn then. */
  scene: SceneState;
}

export interface Playback {
  state: StoreApi<PlaybackState>;
  advanceTime: (elapsedS: number) => void;
  togglePause: () => void;
  /** Plays from the start, in the default view. */
  replayStep: () => void;
  showCue: (cueIndex: number) => void;
  /** Wraps from the last cue to the first. */
  showNextCue: () => void;
  orbitBy: (change: Orbit) => void;
}

const NO_ORBIT: Orbit = { azimuthDeg: 0, elevationDeg: 0 };
/** A cue's still image is taken this long before the next cue starts. */
const STILL_LEAD_S = 0.001;

/** With `isMotionReduced`, each cue is a still image, and the step plays only on request. */
export function createPlayback(step: GuideStep, isMotionReduced: boolean): Playback {
  const durationS = getStepDuration(step);
  const cues = scheduleItems(step.cues);
  const state = createStore<PlaybackState>(() => ({
    status: 'paused',
    timeS: 0,
    orbit: NO_ORBIT,
    scene: computeSceneState(step, 0),
  }));

  function updateState(changes: Partial<Omit<PlaybackState, 'scene'>>): void {
    const { timeS, orbit, scene: previous } = { ...state.getState(), ...changes };
    const scene = computeSceneState(step, timeS);
    scene.view = applyOrbit(scene.view, orbit);
    const isUnchanged = JSON.stringify(scene) === JSON.stringify(previous);
    state.setState({ ...changes, scene: isUnchanged ? previous : scene });
  }

  function showCue(cueIndex: number): void {
    const cue = cues[cueIndex];
    if (!cue) throw new RangeError(`cueIndex ${cueIndex} is outside the ${cues.length} cues of "${step.title}"`);
    if (isMotionReduced) updateState({ status: 'paused', timeS: cue.endS - STILL_LEAD_S, orbit: NO_ORBIT });
    else updateState({ status: 'playing', timeS: cue.startS, orbit: NO_ORBIT });
  }

  showCue(0);
  return {
    state,
    showCue,
    showNextCue: () => showCue((state.getState().scene.cueIndex + 1) % cues.length),
    advanceTime(elapsedS) {
      if (state.getState().status !== 'playing') return;
      const timeS = Math.min(state.getState().timeS + elapsedS, durationS);
      updateState({ timeS, status: timeS < durationS ? 'playing' : 'ended' });
    },
    togglePause: () => updateState({ status: state.getState().status === 'playing' ? 'paused' : 'playing' }),
    replayStep: () => updateState({ status: 'playing', timeS: 0, orbit: NO_ORBIT }),
    orbitBy(change) {
      const { orbit, scene } = state.getState();
      // Only the change that the elevation limits allow is stored, so a drag back responds at once.
      const elevationChangeDeg = applyOrbit(scene.view, change).elevationDeg - scene.view.elevationDeg;
      updateState({
        orbit: {
          azimuthDeg: orbit.azimuthDeg + change.azimuthDeg,
          elevationDeg: orbit.elevationDeg + elevationChangeDeg,
        },
      });
    },
  };
}
