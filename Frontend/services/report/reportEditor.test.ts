import { createManualClock } from '../../../dev/testing/manualClock';
import { createTestReport } from '../../../dev/testing/reportFixtures';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { hasUnsavedChanges, isReportSaved, isReportSigned, openReportEditor, validateTextField } from './reportEditor';

const SIGNATURE = 'M10 10L200 120';

async function openTestEditor() {
  const clock = createManualClock();
  const { storage, controls, reopenStorage } = await openTestStorage();
  const { machine, report } = createTestReport();
  await storage.machines.save(machine);
  await storage.reports.save(report);
  const editor = await openReportEditor({ storage, clock }, report.id);
  const restartEditor = async () => openReportEditor({ storage: await reopenStorage(), clock }, report.id);
  const readReport = () => storage.reports.findById(report.id);
  return { clock, storage, controls, report, editor, restartEditor, readReport };
}

async function openSignedEditor() {
  const context = await openTestEditor();
  await context.editor.updateContent({ notes: 'Original' });
  await context.editor.setSignature(SIGNATURE);
  return { ...context, signedReport: await context.editor.saveReport() };
}

test('an unknown reportId gives no editor', async () => {
  const { storage, clock } = await openTestEditor();
  expect(await openReportEditor({ storage, clock }, 'unknown')).toBeNull();
});

test('a new report keeps a signature that was added before the other fields', async () => {
  const { editor, clock, storage, readReport } = await openTestEditor();
  await editor.setSignature(SIGNATURE);
  await editor.updateContent({ notes: ' New shims\n' });
  await editor.updateContent({ technicianLabel: 'Day shift ' });
  expect(isReportSigned(editor.state.getState())).toBe(false);
  await editor.saveReport();

  expect(await readReport()).toMatchObject({
    notes: 'New shims',
    technicianLabel: 'Day shift',
    signatureSvg: SIGNATURE,
    signedAt: clock.getTimeMs(),
  });
  expect(isReportSigned(editor.state.getState())).toBe(true);
  expect(storage.settings.getSettings().technicianLabel).toBe('Day shift');
});

test('the draft and its picture survive a restart, and leave the stored report alone', async () => {
  const { editor, storage, controls, report, restartEditor } = await openTestEditor();
  const pictureUri = await storage.media.add(Uint8Array.of(1, 2, 3), 'jpg');
  const changes = { notes: 'x'.repeat(2001), technicianLabel: 'Day shift', pictureUri };
  await editor.updateContent(changes);
  await editor.setSignature(SIGNATURE);

  const restarted = (await restartEditor()).state.getState();
  expect(restarted.content).toMatchObject({ ...changes, signatureSvg: SIGNATURE });
  expect(restarted.report).toEqual(report);
  expect(await controls.listFiles('media')).toEqual([pictureUri]);
});

test.each([{ notes: 'Changed' }, { technicianLabel: 'Night shift' }, { pictureUri: 'other.jpg' }])(
  'editing %j on a signed report removes the signature',
  async (changes) => {
    const { editor } = await openSignedEditor();
    await editor.updateContent(changes);
    expect(editor.state.getState().content).toMatchObject({ ...changes, signatureSvg: null, signedAt: null });
  },
);

test('saving an edit stores the report unsigned, and discarding one keeps it signed', async () => {
  const { editor, signedReport, readReport, controls } = await openSignedEditor();
  await editor.updateContent({ notes: 'Changed' });
  await editor.discardChanges();
  expect(isReportSigned(editor.state.getState())).toBe(true);
  expect(await readReport()).toEqual(signedReport);
  expect(await controls.countRows()).toMatchObject({ drafts: 0 });

  await editor.updateContent({ notes: 'Changed' });
  await editor.saveReport();
  expect(await readReport()).toMatchObject({ notes: 'Changed', signatureSvg: null, signedAt: null });
  expect(await controls.countRows()).toMatchObject({ drafts: 0 });
});

test('saving an unchanged report writes nothing', async () => {
  const { editor, signedReport, clock, controls } = await openSignedEditor();
  clock.advanceTime(60_000);
  controls.setDiskFull(true);
  expect(await editor.saveReport()).toEqual(signedReport);
});

test('a burst of keystrokes costs one draft write', async () => {
  const { editor, storage, restartEditor } = await openTestEditor();
  const writeSpy = jest.spyOn(storage.drafts, 'write');
  await Promise.all(['a', 'ab', 'abc'].map((notes) => editor.updateContent({ notes })));
  expect(writeSpy).toHaveBeenCalledTimes(1);
  expect((await restartEditor()).state.getState().content.notes).toBe('abc');
});

test('text typed during a save is kept, and is not covered by the signature', async () => {
  const { editor, storage, restartEditor } = await openTestEditor();
  await editor.setSignature(SIGNATURE);
  const { save } = storage.reports;
  jest.spyOn(storage.reports, 'save').mockImplementationOnce((report) => {
    editor.updateContent({ notes: 'Late' });
    return save(report);
  });
  expect(await editor.saveReport()).toMatchObject({ notes: '', signatureSvg: SIGNATURE });
  await editor.flushDraft();
  expect((await restartEditor()).state.getState().content).toMatchObject({ notes: 'Late', signatureSvg: null });
});

test('a full disk is reported, keeps the input and allows a retry', async () => {
  const { editor, controls, report, readReport } = await openTestEditor();
  controls.setDiskFull(true);
  await editor.updateContent({ notes: 'Kept' });
  expect(editor.state.getState().hasDraftWriteFailed).toBe(true);
  await expect(editor.saveReport()).rejects.toThrow('disk is full');
  expect(await readReport()).toEqual(report);

  controls.setDiskFull(false);
  await editor.saveReport();
  expect((await readReport()).notes).toBe('Kept');
  expect(editor.state.getState().hasDraftWriteFailed).toBe(false);
});

test('an older draft that outlives a save does not replace the saved text', async () => {
  const { editor, storage, restartEditor } = await openTestEditor();
  await editor.updateContent({ notes: 'Older' });
  jest.spyOn(storage.drafts, 'write').mockRejectedValue(new Error('write failed'));
  jest.spyOn(storage.drafts, 'remove').mockRejectedValue(new Error('remove failed'));
  await editor.updateContent({ notes: 'Newer' });
  await editor.saveReport();

  const restarted = (await restartEditor()).state.getState();
  expect(restarted.content.notes).toBe('Newer');
  expect(isReportSaved(restarted)).toBe(true);
});

test('deleting removes the report, its draft and its picture, and keeps the machine', async () => {
  const { editor, storage, controls } = await openTestEditor();
  await editor.updateContent({ pictureUri: await storage.media.add(Uint8Array.of(1), 'jpg') });
  await editor.deleteReport();
  expect(await controls.countRows()).toMatchObject({ machines: 1, reports: 0, drafts: 0 });
  expect(await controls.listFiles('media')).toEqual([]);
  expect(hasUnsavedChanges(editor.state.getState())).toBe(false);
});

test.each([
  ['notes', 2000],
  ['technicianLabel', 60],
])('%s accepts %d characters and names the excess', (key, maxLength) => {
  expect(validateTextField({ [key]: ` ${'x'.repeat(maxLength)}\n` }, key)).toBeUndefined();
  expect(validateTextField({ [key]: 'x'.repeat(maxLength + 3) }, key)).toBe(
    `Too long by 3. The limit is ${maxLength} characters.`,
  );
});
