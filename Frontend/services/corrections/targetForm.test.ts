import { computeSupportGrowth } from '../alignment';
import { DEFAULT_CORRECTION_SETUP, MM_PER_INCH } from '../domain';
import { SCENARIOS } from '../simulator/scenarios';
import { createTargetForm } from './targetForm';
import { parseForm } from './toolForm';

function parseTexts(texts, unit = 'mm', setup = DEFAULT_CORRECTION_SETUP) {
  const form = createTargetForm(setup, unit);
  return parseForm(form, { ...form.initialTexts, ...texts });
}

function createThermalTexts(height, cold, hot) {
  const entries = ['movable', 'stationary'].flatMap((role) => [
    [`${role}-height`, height],
    [`${role}-coldCelsius`, cold],
    [`${role}-frontHotCelsius`, hot],
    [`${role}-rearHotCelsius`, hot],
  ]);
  return { kind: 'temperature', ...Object.fromEntries(entries) };
}

test('inch users type inches and °F', () => {
  const { value } = parseTexts(createThermalTexts('26"', ' 70 °F', '320,0'), 'mil');
  expect(computeSupportGrowth(value.target).front / MM_PER_INCH).toBeCloseTo(0.038, 3);
});

test('a temperature out of range or in the other scale is refused', () => {
  expect(parseTexts(createThermalTexts('280', '68 F', '1400')).errors).toMatchObject({
    'movable-coldCelsius': expect.stringContaining('°C'),
    'movable-frontHotCelsius': 'Must be from -200 to 650 °C',
  });
});

test('the pump’s distances are required only when it grows unevenly', () => {
  const texts = { kind: 'growth', front: '0,1', rear: '.06', stationaryFront: '0.2', stationaryRear: '0.20' };
  expect(parseTexts(texts).errors).toEqual({});
  expect(Object.keys(parseTexts({ ...texts, stationaryRear: '0.3' }).errors)).toEqual([
    'couplingToFrontFeet',
    'frontToRearFeet',
  ]);
  expect(Object.keys(parseTexts({ ...texts, stationaryRear: '' }).errors)).toEqual(['stationaryRear']);
});

test('saving an unchanged form in the other unit changes no value', () => {
  const input = {
    target: { kind: 'temperature', ...SCENARIOS.hotPump.thermalData },
    stationaryDistances: { couplingToFrontFeet: 300, frontToRearFeet: 350 },
    couplingDiameterMm: 125,
  };
  expect(parseTexts({}, 'mil', { ...DEFAULT_CORRECTION_SETUP, ...input }).value).toEqual(input);
});

test('the fields of another kind of target cannot block a save', () => {
  expect(parseTexts({ kind: 'none', vOffsetMm: 'abc' }).value.target).toBeNull();
});
