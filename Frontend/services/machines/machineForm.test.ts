import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { openTestStorage } from '../../../dev/testing/testStorage';
import { createMachine, DEFAULT_CORRECTION_SETUP, machineSchema } from '../domain';
import { applyMachineFields } from './applyMachineFields';
import { createMachineDraftWriter, readMachineDraft } from './machineDraft';
import { createMachineFormSchema, formatMachineForm, listChangedKeys, MACHINE_FORM_KEYS } from './machineForm';

const DISTANCES = { sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };
const TYPED_DISTANCES = { instrument: 'typed', couplingToFrontFeet: 350, frontToRearFeet: 400 };
const MACHINE = createMachine({
  id: randomUUID(),
  name: 'Pump',
  demo: false,
  createdAt: 0,
  distances: DISTANCES,
  otherDistances: [TYPED_DISTANCES],
});
const CONTEXT = { machine: MACHINE, isDemo: false, instrument: 'laser', unit: 'mm' };

function parseForm(edits, context = CONTEXT) {
  return createMachineFormSchema(context).safeParse({ ...formatMachineForm(context), ...edits });
}

function submitForm(edits, context = CONTEXT, current = context.machine) {
  const baseline = formatMachineForm(context);
  const changedKeys = listChangedKeys({ ...baseline, ...edits }, baseline);
  return applyMachineFields(current, parseForm(edits, context).data, changedKeys, context.instrument);
}

describe('field rules', () => {
  test.each(['1480', ' 1480 ', '1,480', '1.480', '1 480', '1480 RPM', '１４８０'])('rpm %j is 1480', (rpm) => {
    expect(parseForm({ rpm }).data.rpm).toBe(1480);
  });

  test.each([
    [{ name: ' \u200b\t' }, 'Name required'],
    [{ name: 'x'.repeat(61) }, 'Too long. Use 60 characters or fewer.'],
    [{ qrValue: 'x'.repeat(501) }, 'Too long. Use 500 characters or fewer.'],
    [{ notes: 'x'.repeat(2001) }, 'Too long. Use 2000 characters or fewer.'],
    [{ rpm: '0' }, 'Must be more than 0'],
    [{ rpm: '1480.5' }, 'Enter a whole number'],
    [{ rpm: '100001' }, 'Must be 100000 rpm or less'],
    [{ distances: { sToM: '300', couplingToM: '150', mToFrontFeet: '200' } }, 'Enter a value'],
    [{ toleranceOverride: { isEnabled: true, offsetMm: '005', angleMmPer100: '0.05' } }, 'Must be 1 mm or less'],
  ])('invalid input %# is refused with its cause', (edits, expectedMessage) => {
    expect(parseForm(edits).error.issues.map(({ path, message }) => [path[0], message])).toEqual([
      [Object.keys(edits)[0], expectedMessage],
    ]);
  });

  test('pasted text equals typed text, and blank optional fields are null', () => {
    const toleranceOverride = { isEnabled: false, offsetMm: 'unused', angleMmPer100: '' };
    const edits = {
      name: ' O\u0308l\u00a0 pump\r\n',
      qrValue: ' ',
      rpm: ' ',
      distances: { sToM: ' ' },
      toleranceOverride,
    };
    expect(parseForm(edits).data).toMatchObject({
      name: 'Öl pump',
      qrValue: null,
      rpm: null,
      distances: null,
      toleranceOverride: null,
    });
  });

  test('text at every limit can be stored', () => {
    const edits = { name: '🔧'.repeat(30), tag: '泵'.repeat(60), qrValue: 'q'.repeat(500), notes: 'n'.repeat(2000) };
    expect(machineSchema.parse(submitForm(edits))).toMatchObject(edits);
  });
});

describe('saving', () => {
  test('an unedited form gives back every stored value, in either unit', () => {
    const distance = fc.double({ min: 1, max: 4000, noNaN: true });
    const limit = fc.double({ min: 0.005, max: 1, noNaN: true });
    fc.assert(
      fc.property(distance, distance, limit, fc.constantFrom('mm', 'mil'), (firstMm, secondMm, offsetMm, unit) => {
        const distances = {
          sToM: firstMm + secondMm,
          couplingToM: firstMm,
          mToFrontFeet: secondMm,
          frontToRearFeet: firstMm,
        };
        const machine = { ...MACHINE, distances, toleranceOverride: { offsetMm, angleMmPer100: offsetMm } };
        const fields = parseForm({}, { ...CONTEXT, machine, unit }).data;
        expect(applyMachineFields(machine, fields, MACHINE_FORM_KEYS, 'laser')).toEqual(machine);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('what a job stored while the form was open is kept', () => {
    const correctionSetup = { ...DEFAULT_CORRECTION_SETUP, couplingDiameterMm: 120 };
    const current = { ...MACHINE, qrValue: 'CL-1', distances: { ...DISTANCES, sToM: 333 }, correctionSetup };
    expect(submitForm({ name: 'Renamed' }, CONTEXT, current)).toEqual({ ...current, name: 'Renamed' });
  });

  test('clearing the distances affects only the current instrument', () => {
    expect(submitForm({ distances: {} })).toEqual({ ...MACHINE, distances: null });
    expect(submitForm({ distances: {} }, { ...CONTEXT, instrument: 'typed' })).toEqual({
      ...MACHINE,
      otherDistances: [],
    });
  });

  test('typing and deleting a distance is not a change', () => {
    const baseline = formatMachineForm({ ...CONTEXT, machine: null });
    expect(listChangedKeys({ ...baseline, distances: { sToM: '' } }, baseline)).toEqual([]);
  });
});

describe('drafts', () => {
  const EDITS = {
    tag: 'P-1',
    distances: { sToM: '280', couplingToM: '14 cm', mToFrontFeet: '200', frontToRearFeet: '400' },
    toleranceOverride: { isEnabled: true, offsetMm: '0,05', angleMmPer100: '0.04' },
  };

  async function restoreDraft(context) {
    const { storage, reopenStorage } = await openTestStorage();
    await storage.machines.save(MACHINE);
    await createMachineDraftWriter(storage.drafts, CONTEXT, jest.fn()).writeDraft({
      ...formatMachineForm(CONTEXT),
      ...EDITS,
    });
    return readMachineDraft((await reopenStorage()).drafts, context);
  }

  test('fast typing costs few writes and stores the last text, and a failed write is reported', async () => {
    const { storage, controls } = await openTestStorage();
    const context = { ...CONTEXT, machine: null };
    const onResult = jest.fn();
    const { writeDraft, flushDraft } = createMachineDraftWriter(storage.drafts, context, onResult);
    for (const name of ['P', 'Pu', 'Pum', 'Pump']) void writeDraft({ ...formatMachineForm(context), name });
    await flushDraft();
    controls.setDiskFull(true);
    await writeDraft({ ...formatMachineForm(context), name: 'Pump 2' });
    expect(onResult.mock.calls).toEqual([[false], [true]]);
    expect(await readMachineDraft(storage.drafts, context)).toEqual({ name: 'Pump' });
  });

  test('a draft holds the edited fields only', async () => {
    expect(await restoreDraft(CONTEXT)).toEqual(EDITS);
  });

  test('numbers typed in mm keep their value when the draft is restored in mil', async () => {
    const context = { ...CONTEXT, unit: 'mil' };
    expect(submitForm(await restoreDraft(context), context)).toMatchObject({
      distances: { ...DISTANCES, sToM: 280, couplingToM: 140 },
      toleranceOverride: { offsetMm: 0.05, angleMmPer100: 0.04 },
    });
  });

  test('distances typed for one instrument are not restored for another', async () => {
    expect(await restoreDraft({ ...CONTEXT, instrument: 'reverseDial' })).toEqual({ ...EDITS, distances: undefined });
  });
});
