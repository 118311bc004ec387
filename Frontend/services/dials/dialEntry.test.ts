import { buildClockFace, CLOCK_POSITIONS, manualEntrySchema, measurementSourceSchema, MM_PER_MIL } from '../domain';
import { describeValidityFailure, hasDivisionCounts, restoreDialEntry, validateDialEntry } from './dialEntry';
import { formatSagInput, summarizeDialSetup, validateSag } from './dialSetup';

const NEW_SESSION = { measurements: [], manualEntry: null, isReferenceLost: false };

function createEntry(firstTexts, unit = 'mm', method = 'reverseDial') {
  const toClockFace = (texts) => buildClockFace((position) => texts[CLOCK_POSITIONS.indexOf(position)]);
  const texts = { first: toClockFace(firstTexts), second: toClockFace(['0', '0', '0', '0']) };
  return { ...restoreDialEntry(NEW_SESSION, method, unit), texts };
}

describe('validateDialEntry', () => {
  it('reads commas, spaces, plus signs and typographic minus signs like clean input', () => {
    const { source } = validateDialEntry(createEntry([' 0 ', '+0,25', '−,1', '- 0.35 mm']));
    expect(source.readings.first).toEqual({ top: 0, right: 0.25, bottom: -0.1, left: -0.35 });
    expect(measurementSourceSchema.parse(source)).toEqual(source);
  });

  it('takes an empty input, or a sign alone, as a position that was not read', () => {
    expect(validateDialEntry(createEntry(['0', '0.1', '-', '0.2'])).source.readings.first.bottom).toBeNull();
    expect(validateDialEntry(createEntry(['', '0.1', '-', '0.2'])).source).toBeNull();
  });

  it.each([
    ['1.2.3', 'mm', 'This is not a number'],
    ['51', 'mm', 'Must be within ±50 mm'],
    ['-0.012', 'mil', 'For -0.012 in, type -12.'],
    ['.160', 'mil', 'For .160 in, type 160.'],
    ['0,01', 'mil', 'For 0,01 in, type 10.'],
  ])('refuses "%s" in %s, although three other readings are valid', (text, unit, expectedError) => {
    const { dials, source } = validateDialEntry(createEntry(['0', '0', '0', text], unit));
    expect(dials.first.errors.left).toContain(expectedError);
    expect(source).toBeNull();
  });

  it.each([
    ['12', 12],
    ['0.5', 0.5],
    ['12 1/2', 12.5],
    ['0.012 in', 12],
    ['0.000', 0],
  ])('reads "%s" as %d mil', (text, expectedMil) => {
    const { source } = validateDialEntry(createEntry(['0', '0', '0', text], 'mil'));
    expect(source.readings.first.left).toBeCloseTo(expectedMil * MM_PER_MIL, 9);
  });

  it('explains a failed validity check by its sums and the flipped sign', () => {
    const entry = createEntry(['0', '34.6', '29.5', '5.8'], 'mil');
    expect(describeValidityFailure(validateDialEntry(entry).dials.first.validity, entry)).toBe(
      'Top + bottom is +29.5, but left + right is +40.4. A wrong sign at 9 o’clock would explain it.',
    );
  });
});

describe('hasDivisionCounts', () => {
  it.each([
    [['0', '12', '20', '8'], 'mm', true],
    [['0', '12', '20', '8'], 'mil', false],
    [['5', '5', '5', '5'], 'mm', false],
    [['0', '2.1', '4', '1.9'], 'mm', false],
  ])('judges %j in %s as %s', (texts, unit, expected) => {
    expect(hasDivisionCounts(validateDialEntry(createEntry(texts, unit)).source, unit)).toBe(expected);
  });
});

describe('restoreDialEntry', () => {
  it('keeps the meaning of stored readings after the unit setting changes', () => {
    const manualEntry = manualEntrySchema.parse(JSON.parse(JSON.stringify(createEntry(['0', '0.25', '0.5', '']))));
    const restored = restoreDialEntry({ ...NEW_SESSION, manualEntry }, 'reverseDial', 'mil');
    expect(restored.unit).toBe('mm');
    expect(validateDialEntry(restored).source.readings.first.bottom).toBe(0.5);
  });

  it('follows the unit setting while no reading is typed', () => {
    const manualEntry = restoreDialEntry(NEW_SESSION, 'rimFace', 'mm');
    expect(restoreDialEntry({ ...NEW_SESSION, manualEntry }, 'rimFace', 'mil').unit).toBe('mil');
  });

  it('carries the setup over to a re-measure, without the readings, and states all of it', () => {
    const setup = {
      mounting: 'opposite',
      faceSide: 'far',
      resolutionMm: 0.001,
      sagMm: { first: 0.06, second: -0.02 },
      input: 'indicators',
    };
    const source = { ...validateDialEntry(createEntry(['0', '1', '2', '1'], 'mm', 'rimFace')).source, setup };
    const distances = {
      instrument: 'rimFace',
      faceDiameter: 180,
      couplingToM: 40,
      mToFrontFeet: 200,
      frontToRearFeet: 400,
    };
    const session = { ...NEW_SESSION, distances, measurements: [{ source, distances }] };
    const remounted = { ...session, distances: { ...distances, couplingToM: 90 } };
    expect(restoreDialEntry(remounted, 'rimFace', 'mm').setup.sagMm).toEqual({ first: null, second: null });
    const entry = restoreDialEntry(session, 'rimFace', 'mm');
    expect(entry.setup).toEqual(setup);
    expect(validateDialEntry(entry).source).toBeNull();
    expect(summarizeDialSetup('rimFace', entry.setup, 'mm')).toBe(
      'Dials 180° apart · Face dial on the motor side · Sag 0.06 mm and 0.02 mm · Smallest division 0.001 mm',
    );
    expect(restoreDialEntry({ ...session, isReferenceLost: true }, 'rimFace', 'mm').setup.input).toBe('keyboard');
    expect(restoreDialEntry(session, 'reverseDial', 'mm').setup.sagMm).toEqual({ first: null, second: null });
  });
});

describe('validateSag', () => {
  it.each([
    ['rimDial', '0,06', null, { value: 0.06 }],
    ['stationaryDial', '-0.06', null, { value: 0.06 }],
    ['rimDial', '', null, null],
    ['rimDial', '6', null, { error: 'Must be within ±2 mm' }],
    ['faceDial', '0.02', 'negative', { value: 0.02 }],
    ['faceDial', '-0.02', null, { value: 0.02 }],
    ['faceDial', '0.02', 'positive', { value: -0.02 }],
    ['faceDial', '0', null, { value: 0 }],
    ['faceDial', '0.02', null, { error: 'Choose the direction below' }],
    ['faceDial', '-0.02', 'positive', { error: 'Leave out the sign, and choose the direction below' }],
  ])('reads %s sag "%s" with direction %s as %j', (role, text, direction, expected) => {
    expect(validateSag({ text, direction }, role, 'mm')).toEqual(expected);
  });

  it.each([0.02, -0.02, 0])('reads a stored face sag of %d back unchanged', (sagMm) => {
    expect(validateSag(formatSagInput(sagMm, 'mm'), 'faceDial', 'mm')).toEqual({ value: sagMm });
  });
});
