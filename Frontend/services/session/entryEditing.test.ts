import { createCorrectionJob } from '../../../dev/testing/correctionJob';
import { evaluateManualSource, replaceShims } from '../alignment';
import { validateDialEntry } from '../dials/dialEntry';
import { reopenManualEntry, reviseDialSetup } from '../dials/reopenedEntry';
import { validateTypedEntry } from '../dials/typedEntry';
import { alignmentSessionSchema, DEFAULT_CORRECTION_SETUP } from '../domain';

const DISTANCES = { instrument: 'typed', couplingToFrontFeet: 350, frontToRearFeet: 400 };
const ALIGNED = { vOffsetMm: 0, vAngle: 0, hOffsetMm: 0, hAngle: 0 };
const AS_FOUND = { ...ALIGNED, vOffsetMm: 0.3, hOffsetMm: 0.2 };
const MISTYPED = { ...ALIGNED, vOffsetMm: -2, hOffsetMm: -2 };
const LIMITS = { ...DEFAULT_CORRECTION_SETUP.limits, front: { shimsMm: 0.35, leftRoomMm: 0.25, rightRoomMm: 1 } };

function createTypedJob(setup) {
  const { dispatchEvent, getSession, getMeasurement, clock } = createCorrectionJob({ setup });
  function calculateValues(values) {
    const source = { method: 'typed', values };
    clock.advanceTime(1000);
    dispatchEvent({ type: 'measurementRequested' });
    dispatchEvent({ type: 'measurementCompleted', source, estimate: evaluateManualSource(source, DISTANCES) });
    return alignmentSessionSchema.parse(getSession());
  }
  function reopenEntry() {
    dispatchEvent({ type: 'manualEntryReopened', manualEntry: reopenManualEntry(getMeasurement().source, 'mm') });
  }
  function editValues(values) {
    reopenEntry();
    return calculateValues(values);
  }
  function remeasureValues(values) {
    dispatchEvent({ type: 'correctionStarted' });
    return calculateValues(values);
  }
  dispatchEvent({ type: 'instrumentSelected', instrument: 'typed', distances: null });
  dispatchEvent({ type: 'distancesConfirmed', distances: DISTANCES });
  calculateValues(AS_FOUND);
  return { dispatchEvent, getSession, calculateValues, reopenEntry, editValues, remeasureValues };
}

test('an edit replaces the measurement, and keeps its time and a lost reference', () => {
  const job = createTypedJob();
  job.dispatchEvent({ type: 'instrumentMoved' });
  const [{ takenAt }] = job.getSession().measurements;
  expect(job.editValues(ALIGNED)).toMatchObject({
    state: 'results',
    manualEntry: null,
    isReferenceLost: true,
    measurements: [{ takenAt, values: ALIGNED }],
  });
});

test('Back leaves the session as it was', () => {
  const job = createTypedJob();
  const expected = job.getSession();
  job.reopenEntry();
  expect(job.getSession().state).toBe('measuring');
  job.dispatchEvent({ type: 'steppedBack' });
  expect(job.getSession()).toEqual(expected);
});

test.each([{ type: 'correctionStarted' }, { type: 'instrumentSelected', instrument: 'rimFace', distances: null }])(
  'the entry cannot be reopened after $type',
  (event) => {
    const job = createTypedJob();
    job.dispatchEvent(event);
    job.dispatchEvent({ type: 'steppedBack' });
    job.reopenEntry();
    expect(job.getSession().state).toBe('results');
  },
);

test('an edited re-measure restores limits that the typo had exhausted, however often it is edited', () => {
  const job = createTypedJob({ limits: LIMITS });
  expect(job.remeasureValues(MISTYPED).correctionSetup.limits.front).toMatchObject({ shimsMm: 0, leftRoomMm: 0 });
  const expected = {
    shimsMm: expect.closeTo(0.05),
    leftRoomMm: expect.closeTo(0.05),
    rightRoomMm: expect.closeTo(1.2),
  };
  expect(job.editValues(ALIGNED).correctionSetup.limits.front).toEqual(expected);
  expect(job.editValues(ALIGNED).correctionSetup.limits.front).toEqual(expected);
  // A repeat does not update the limits, so neither does its edit.
  job.calculateValues(ALIGNED);
  expect(job.editValues(MISTYPED).correctionSetup.limits.front).toEqual(expected);
});

test('an edited re-measure restores a stack that only the typo had made unknown', () => {
  const job = createTypedJob(replaceShims(DEFAULT_CORRECTION_SETUP, 'front', [2, 0.5]));
  expect(job.remeasureValues(MISTYPED).correctionSetup.shimStacksMm).toEqual({});
  expect(job.editValues({ ...AS_FOUND, hOffsetMm: 0 }).correctionSetup.shimStacksMm).toEqual({ front: [2, 0.5] });
});

test('an edit keeps limits that were entered after the re-measure', () => {
  const job = createTypedJob({ limits: LIMITS });
  job.remeasureValues(MISTYPED);
  job.dispatchEvent({ type: 'correctionDataChanged', setup: { limits: LIMITS } });
  expect(job.editValues(ALIGNED).correctionSetup.limits).toEqual(LIMITS);
});

const SETUP = { mounting: 'together', faceSide: 'near', resolutionMm: 0.01, sagMm: { first: 0.06, second: null } };
const NO_READINGS = { top: null, right: null, bottom: null, left: null };

describe.each([
  ['mm', 'mm'],
  ['mm', 'mil'],
  ['mil', 'mm'],
  ['mil', 'mil'],
])('an entry typed in %s and reopened with the setting %s', (unit, settingsUnit) => {
  test('has the same dial readings', () => {
    const texts = { top: '0', right: '-0.25', bottom: '12.4', left: '' };
    const entry = {
      method: 'reverseDial',
      unit,
      setup: { ...SETUP, input: 'keyboard' },
      texts: { first: texts, second: texts },
      captures: { first: NO_READINGS, second: NO_READINGS },
    };
    expect(reopenManualEntry(validateDialEntry(entry).source, settingsUnit)).toEqual(entry);
  });

  test.each([
    ['slope', ''],
    ['gap', '11.8125'],
  ])('has the same results as a %s', (angularityForm, gapDiameterText) => {
    const values = {
      vOffsetMm: { text: '0.35', direction: 'negative' },
      vAngle: { text: '0.2', direction: 'positive' },
      hOffsetMm: { text: '0', direction: null },
      hAngle: { text: '0.15', direction: 'negative' },
    };
    const entry = { method: 'typed', unit, values, angularityForm, gapDiameterText };
    expect(reopenManualEntry(validateTypedEntry(entry).source, settingsUnit)).toEqual(entry);
  });
});

test('captured readings reopen unrounded, and are refiled when the mounting is corrected', () => {
  const face = { top: 0.0012345, right: 0.1, bottom: 0.2, left: null };
  const source = {
    method: 'reverseDial',
    setup: { ...SETUP, input: 'indicators' },
    readings: { first: face, second: face },
  };
  const entry = reopenManualEntry(source, 'mil');
  expect(validateDialEntry(entry).source).toEqual(source);
  expect(reviseDialSetup(entry, { mounting: 'opposite' }).captures).toEqual({
    first: face,
    second: { top: 0.2, right: null, bottom: 0.0012345, left: 0.1 },
  });
});
