import type { z } from 'zod';

import type { Unsubscribe } from '../device/clock';
import type { AlignmentSession, AlignmentStatus, Machine, Report, SessionOutcome, Settings } from '../domain';

export interface MachineFilter {
  /** Every word must occur in the name, tag, location or QR value, ignoring case and accents. */
  searchText: string;
  kind: 'real' | 'demo' | 'all';
  isOutOfToleranceOnly: boolean;
}

export interface MachineSummary extends Pick<Machine, 'id' | 'name' | 'tag' | 'location' | 'photoUri' | 'demo'> {
  /** From the last-started session that has a measurement and is no longer open. */
  lastStatus: AlignmentStatus | null;
  lastBasis: SessionOutcome['asLeftBasis'] | null;
  lastAlignedAt: number | null;
}

export interface PageRequest {
  offset: number;
  limit: number;
}

export interface MachineRepository {
  /** Ordered by name, with numbers in numeric order. */
  list: (filter: MachineFilter, page: PageRequest) => Promise<MachineSummary[]>;
  findById: (id: string) => Promise<Machine | null>;
  findByQrValue: (qrValue: string) => Promise<Machine | null>;
  /** For a typed QR value. */
  listByQrValueIgnoringCase: (qrValue: string) => Promise<Machine[]>;
  /** Inserts or updates. Rejects with `DuplicateQrValueError` when another machine has the `qrValue`. */
  save: (machine: Machine) => Promise<void>;
  /** Also removes the machine's sessions, reports, drafts and media. */
  remove: (id: string) => Promise<void>;
}

export interface SessionRepository {
  findById: (id: string) => Promise<AlignmentSession | null>;
  /** Open sessions, most recently active first. */
  listOpen: (demo: boolean) => Promise<{ session: AlignmentSession; machineName: string }[]>;
  /** A machine's open and abandoned sessions, most recently active first. */
  listUnfinished: (machineId: string) => Promise<AlignmentSession[]>;
  /** Saves the session and the `related` records in one transaction. */
  save: (session: AlignmentSession, related?: { machine?: Machine; report?: Report }) => Promise<void>;
}

export interface ReportRepository {
  findById: (id: string) => Promise<Report | null>;
  findBySessionId: (sessionId: string) => Promise<Report | null>;
  /** The last-started session first. */
  listByMachine: (machineId: string, page: PageRequest) => Promise<Report[]>;
  countByMachine: (machineId: string) => Promise<number>;
  save: (report: Report) => Promise<void>;
  /** Also removes the report's session, draft and media. */
  remove: (id: string) => Promise<void>;
}

export interface SettingsRepository {
  /** Returns the same object until the settings change. */
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

/** Unsaved input that must survive a restart. Drafts are not part of a backup. */
export interface DraftKey {
  kind: string;
  /** The stored machine, session or report whose removal also removes the draft; null for none. */
  ownerId: string | null;
}

export interface DraftRepository {
  read: <Draft>(key: DraftKey, schema: z.ZodType<Draft>) => Promise<Draft | null>;
  /** `mediaUris` are the files that the draft keeps from being collected. */
  write: (key: DraftKey, draft: unknown, mediaUris?: readonly string[]) => Promise<void>;
  remove: (key: DraftKey) => Promise<void>;
}

/** Immutable image files. A file is deleted once no machine, report, setting or draft refers to it. */
export interface MediaRepository {
  /** Stores an image and returns its relative URI. */
  add: (bytes: Uint8Array, extension: 'jpg' | 'png') => Promise<string>;
  /** Returns null when the file is missing. */
  readBytes: (mediaUri: string) => Promise<Uint8Array | null>;
  /** Returns a URI for `<Image>`, or null when the file is missing. */
  resolveUri: (mediaUri: string) => Promise<string | null>;
}

export interface Flags {
  hasSeenFirstRun: boolean;
  isDemoMode: boolean;
}

export interface FlagRepository {
  /** Returns the same object until the flags change. */
  getFlags: () => Flags;
  updateFlags: (changes: Partial<Flags>) => Promise<void>;
}

export type StorageTopic = 'machines' | 'sessions' | 'reports' | 'settings' | 'flags';

export interface Repositories {
  machines: MachineRepository;
  sessions: SessionRepository;
  reports: ReportRepository;
  settings: SettingsRepository;
  drafts: DraftRepository;
  media: MediaRepository;
  flags: FlagRepository;
  /** Calls `listener` after each committed write, once for each topic whose query results may have changed. */
  subscribeToChanges: (listener: (topic: StorageTopic) => void) => Unsubscribe;
}
