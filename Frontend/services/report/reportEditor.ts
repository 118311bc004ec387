import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../device/clock';
import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type Report,
  type ReportContent,
  reportContentSchema,
  timestampSchema,
} from '../domain';
import { reportText } from '../i18n/report';
import type { Repositories } from '../storage/repositories';
import { ignoreRejection } from '../utils/promises';

export interface ReportEditorState {
  /** The stored report. */
  report: Report;
  /** What the user sees, saved or not. */
  content: ReportContent;
  hasDraftWriteFailed: boolean;
}

/**
 * Edits one report through a draft that survives a restart. A signature takes effect when it is saved: until
 * then the fields can be filled in any order, and afterwards the first change removes it.
 */
export interface ReportEditor {
  state: StoreApi<ReportEditorState>;
  /** Updates `state` at once. The promise resolves when the draft write has ended, and never rejects. */
  updateContent: (changes: Partial<ReportContent>) => Promise<void>;
  flushDraft: () => Promise<void>;
  /** Null removes the signature. */
  setSignature: (signatureSvg: string | null) => Promise<void>;
  discardChanges: () => Promise<void>;
  saveReport: () => Promise<Report>;
  deleteReport: () => Promise<void>;
}

interface ReportEditorDependencies {
  storage: Pick<Repositories, 'reports' | 'drafts' | 'settings'>;
  clock: Clock;
}

const CONTENT_KEYS = reportContentSchema.keyof().options;
const NO_SIGNATURE = { signatureSvg: null, signedAt: null };

export const TEXT_FIELD_KEYS = ['notes', 'technicianLabel'] as const;
export type TextFieldKey = (typeof TEXT_FIELD_KEYS)[number];
const MAX_TEXT_LENGTHS: Record<TextFieldKey, number> = { notes: MAX_NOTES_LENGTH, technicianLabel: MAX_NAME_LENGTH };

const draftSchema = z.object({
  /** `updatedAt` of the report that was edited. A draft of another version is obsolete. */
  baseUpdatedAt: timestampSchema,
  // Text over the limit stays in the draft until the user shortens it.
  content: reportContentSchema.extend({ notes: z.string(), technicianLabel: z.string() }),
});

function extractContent(report: Report): ReportContent {
  return reportContentSchema.parse(report);
}

export function hasUnsavedChanges({ report, content }: Pick<ReportEditorState, 'report' | 'content'>): boolean {
  return CONTENT_KEYS.some((key) => content[key] !== report[key]);
}

/** Whether the user has saved the report, and changed nothing since. */
export function isReportSaved(state: ReportEditorState): boolean {
  const { report } = state;
  return (report.updatedAt > report.createdAt || report.signatureSvg !== null) && !hasUnsavedChanges(state);
}

export function isReportSigned(state: ReportEditorState): boolean {
  return state.report.signatureSvg !== null && !hasUnsavedChanges(state);
}

/** Returns the message to show beside the field `key`, or undefined when its text can be saved. */
export function validateTextField(content: ReportContent, key: TextFieldKey): string | undefined {
  const { length } = content[key].trim();
  return length > MAX_TEXT_LENGTHS[key] ? reportText.formatTooLong(length, MAX_TEXT_LENGTHS[key]) : undefined;
}

/** Returns null when no report has `reportId`. */
export async function openReportEditor(
  { storage, clock }: ReportEditorDependencies,
  reportId: string,
): Promise<ReportEditor | null> {
  const storedReport = await storage.reports.findById(reportId);
  if (!storedReport) return null;
  const draftKey = { kind: 'report', ownerId: reportId };
  const draft = await storage.drafts.read(draftKey, draftSchema);
  let persistedContent = draft?.baseUpdatedAt === storedReport.updatedAt ? draft.content : extractContent(storedReport);
  const state = createStore<ReportEditorState>(() => ({
    report: storedReport,
    content: persistedContent,
    hasDraftWriteFailed: false,
  }));
  const mutex = new Mutex();

  /** Writes the newest content, so that keystrokes made during a write cost one further write in total. */
  async function writeDraft(): Promise<void> {
    const { report, content } = state.getState();
    if (content === persistedContent) return;
    try {
      const mediaUris = content.pictureUri ? [content.pictureUri] : [];
      await storage.drafts.write(draftKey, { baseUpdatedAt: report.updatedAt, content }, mediaUris);
      persistedContent = content;
      state.setState({ hasDraftWriteFailed: false });
    } catch {
      state.setState({ hasDraftWriteFailed: true });
    }
  }

  const flushDraft = (): Promise<void> => mutex.runExclusive(writeDraft);

  function updateContent(changes: Partial<ReportContent>): Promise<void> {
    state.setState((current) => ({
      content: { ...current.content, ...(isReportSigned(current) && NO_SIGNATURE), ...changes },
    }));
    return flushDraft();
  }

  function resetContent(): void {
    persistedContent = extractContent(state.getState().report);
    state.setState({ content: persistedContent, hasDraftWriteFailed: false });
  }

  async function saveReport(): Promise<Report> {
    const current = state.getState();
    if (isReportSaved(current)) return current.report;
    const { content } = current;
    const report: Report = {
      ...current.report,
      ...content,
      notes: content.notes.trim(),
      technicianLabel: content.technicianLabel.trim(),
      updatedAt: Math.max(clock.getTimeMs(), current.report.updatedAt + 1),
    };
    if (report.technicianLabel !== current.report.technicianLabel) {
      await storage.settings.updateSettings({ technicianLabel: report.technicianLabel });
    }
    await storage.reports.save(report);
    state.setState({ report });
    if (state.getState().content === content) resetContent();
    // Text typed during the save is kept, as an edit of the saved report.
    else state.setState((latest) => ({ content: { ...latest.content, ...NO_SIGNATURE } }));
    // The save has succeeded either way: a draft that remains has an obsolete `baseUpdatedAt`.
    await storage.drafts.remove(draftKey).catch(ignoreRejection);
    return report;
  }

  return {
    state,
    updateContent,
    flushDraft,
    setSignature: (signatureSvg) =>
      updateContent(signatureSvg === null ? NO_SIGNATURE : { signatureSvg, signedAt: clock.getTimeMs() }),
    discardChanges: () => mutex.runExclusive(() => storage.drafts.remove(draftKey).then(resetContent)),
    saveReport: () => mutex.runExclusive(saveReport),
    deleteReport: () => mutex.runExclusive(() => storage.reports.remove(reportId).then(resetContent)),
  };
}
