import { MM_PER_MIL } from '../domain';
import { restoreTypedEntry, validateTypedEntry } from './typedEntry';

const NEW_SESSION = { measurements: [], manualEntry: null };
const ZERO = { text: '0', direction: null };

function createEntry(values, changes = {}) {
  const allValues = { vOffsetMm: ZERO, vAngle: ZERO, hOffsetMm: ZERO, hAngle: ZERO, ...values };
  return { ...restoreTypedEntry(NEW_SESSION, 'mm'), values: allValues, ...changes };
}

describe('validateTypedEntry', () => {
  it('takes each sign from the chosen direction', () => {
    const entry = createEntry({
      vOffsetMm: { text: '0,12', direction: 'negative' },
      hAngle: { text: '0.05', direction: 'positive' },
    });
    expect(validateTypedEntry(entry).source.values).toEqual({
      vOffsetMm: -0.12,
      vAngle: 0,
      hOffsetMm: 0,
      hAngle: 0.05,
    });
  });

  it('converts mil and mil/in', () => {
    const values = { vOffsetMm: { text: '5', direction: 'positive' }, vAngle: { text: '0.5', direction: 'negative' } };
    expect(validateTypedEntry(createEntry(values, { unit: 'mil' })).source.values).toMatchObject({
      vOffsetMm: expect.closeTo(5 * MM_PER_MIL, 9),
      vAngle: expect.closeTo(-0.05, 9),
    });
  });

  it('converts a gap across a diameter to angularity, and leaves offsets alone', () => {
    const values = {
      vOffsetMm: { text: '0.1', direction: 'positive' },
      vAngle: { text: '0.1', direction: 'negative' },
    };
    const { source } = validateTypedEntry(createEntry(values, { angularityForm: 'gap', gapDiameterText: '250' }));
    expect(source).toMatchObject({ gapDiameterMm: 250, values: { vOffsetMm: 0.1, vAngle: expect.closeTo(-0.04, 9) } });
  });

  it.each([
    [{ text: '', direction: 'positive' }, 'Enter a value'],
    [{ text: '0.1', direction: null }, 'Choose the direction below'],
    [{ text: '-0.1', direction: 'negative' }, 'Leave out the sign, and choose the direction below'],
    [{ text: '30', direction: 'positive' }, 'Must be within ±25.4 mm'],
  ])('refuses %j', (hOffsetMm, expectedError) => {
    expect(validateTypedEntry(createEntry({ hOffsetMm }))).toMatchObject({
      errors: { hOffsetMm: expectedError },
      source: null,
    });
  });

  it('needs the diameter for a gap', () => {
    const validation = validateTypedEntry(createEntry({}, { angularityForm: 'gap' }));
    expect(validation).toMatchObject({ errors: { gapDiameter: 'Enter a value' }, source: null });
  });
});

describe('restoreTypedEntry', () => {
  it('keeps typed values in their unit after the setting changes', () => {
    const manualEntry = createEntry({ vOffsetMm: { text: '0.5', direction: 'positive' } });
    expect(validateTypedEntry(restoreTypedEntry({ ...NEW_SESSION, manualEntry }, 'mil')).source.values.vOffsetMm).toBe(
      0.5,
    );
  });

  it('carries the gap diameter over to a re-measure, but no direction', () => {
    const entry = createEntry(
      { vAngle: { text: '1', direction: 'positive' } },
      { angularityForm: 'gap', gapDiameterText: '254' },
    );
    const session = { ...NEW_SESSION, measurements: [{ source: validateTypedEntry(entry).source }] };
    expect(restoreTypedEntry(session, 'mil')).toMatchObject({
      angularityForm: 'gap',
      gapDiameterText: '10',
      values: { vAngle: { text: '', direction: null } },
    });
  });
});
