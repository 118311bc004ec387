import { getGuideStep } from './guideSteps';
import { createPlayback } from './playback';
import { getStepDuration } from './timeline';

const STEP = getGuideStep('lockOut');

test('plays to the end, stops there, and replays in the default view', () => {
  const playback = createPlayback(STEP, false);
  playback.orbitBy({ azimuthDeg: 40, elevationDeg: 10 });
  playback.advanceTime(1000);
  expect(playback.state.getState()).toMatchObject({ status: 'ended', timeS: getStepDuration(STEP) });
  playback.replayStep();
  expect(playback.state.getState()).toMatchObject({ status: 'playing', timeS: 0, scene: { view: STEP.initialView } });
});

test('time stands still while paused', () => {
  const playback = createPlayback(STEP, false);
  playback.advanceTime(1);
  playback.togglePause();
  playback.advanceTime(5);
  playback.togglePause();
  playback.advanceTime(1);
  expect(playback.state.getState().timeS).toBe(2);
});

test('the scene keeps its identity while nothing moves', () => {
  const playback = createPlayback(STEP, false);
  playback.advanceTime(3.2);
  const { scene } = playback.state.getState();
  playback.advanceTime(0.5);
  expect(playback.state.getState().scene).toBe(scene);
  playback.advanceTime(0.5);
  expect(playback.state.getState().scene).not.toBe(scene);
});

test('under reduced motion each cue is a still image of its finished action', () => {
  const playback = createPlayback(STEP, true);
  for (const values of [{ isolatorOff: 1, lock: 0 }, { lock: 1, guard: 1 }, { guard: 0 }, { lock: 0 }]) {
    playback.advanceTime(1000);
    expect(playback.state.getState()).toMatchObject({ status: 'paused', scene: { values } });
    playback.showNextCue();
  }
});

test('orbiting stops above the floor, and responds at once to a drag back', () => {
  const playback = createPlayback(STEP, false);
  playback.orbitBy({ azimuthDeg: 0, elevationDeg: -500 });
  expect(playback.state.getState().scene.view.elevationDeg).toBe(2);
  playback.orbitBy({ azimuthDeg: 0, elevationDeg: 10 });
  expect(playback.state.getState().scene.view.elevationDeg).toBe(12);
});
