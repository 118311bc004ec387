import { COLLINEAR_POSE } from '../domain';
import { describeManualMeasurement, tabulateExpectedReadings } from './readingTables';

const MEASUREMENT = {
  distances: { instrument: 'rimFace', faceDiameter: 200, couplingToM: 50, mToFrontFeet: 200, frontToRearFeet: 400 },
  source: {
    method: 'rimFace',
    setup: {
      mounting: 'opposite',
      faceSide: 'far',
      resolutionMm: 0.01,
      sagMm: { first: 0.06, second: -0.02 },
      input: 'keyboard',
    },
    readings: {
      first: { top: 0, right: 0.305, bottom: -0.4, left: 0.1 },
      second: { top: null, right: 0.02, bottom: 0, left: -0.05 },
    },
  },
};

describe('describeManualMeasurement', () => {
  it('states the readings as typed, the setup and a failed validity check', () => {
    const { title, table, rows, notes } = describeManualMeasurement(MEASUREMENT, 'mm');
    expect(title).toBe('Rim and face');
    expect([table.columns, ...table.rows]).toEqual([
      ['Reading', 'Rim dial (mm)', 'Face dial (mm)'],
      ['12 o’clock', '0.000', 'Not read'],
      ['3 o’clock', '+0.305', '+0.020'],
      ['6 o’clock', '-0.400', '0.000'],
      ['9 o’clock', '+0.100', '-0.050'],
      ['Bracket sag', '-0.060', '+0.020'],
      ['Validity check', 'Failed, 0.805 mm apart', 'None: three readings'],
    ]);
    expect(rows).toContainEqual({ label: 'Face dial', value: 'Plunger on the motor side of the hub' });
    expect(rows).toContainEqual({ label: 'Mounting', value: '180° apart' });
    expect(notes[0]).toContain('failed the validity check');
  });

  it('states typed results in words', () => {
    const values = { ...COLLINEAR_POSE, vOffsetMm: -0.127 };
    const measurement = { values, source: { method: 'typed', values }, distances: { instrument: 'typed' } };
    const { title, rows } = describeManualMeasurement(measurement, 'mil');
    expect(title).toBe('Typed results');
    expect(rows[0]).toEqual({ label: 'Vertical offset', value: '5.0 mil, motor low' });
  });
});

describe('tabulateExpectedReadings', () => {
  it('expects only the sag on collinear shafts, with the opposite dial zeroed at the bottom', () => {
    expect(tabulateExpectedReadings(MEASUREMENT, COLLINEAR_POSE, 'mm').rows).toEqual([
      ['12 o’clock', '0.00', '-0.02'],
      ['3 o’clock', '-0.03', '-0.01'],
      ['6 o’clock', '-0.06', '0.00'],
      ['9 o’clock', '-0.03', '-0.01'],
    ]);
  });
});
