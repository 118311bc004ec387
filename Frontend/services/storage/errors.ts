export class DuplicateQrValueError extends Error {
  override name = 'DuplicateQrValueError';
  /** The machine that already has the QR value. */
  readonly machineId: string;
  readonly machineName: string;

  constructor(owner: { id: string; name: string }) {
    super(`qrValue already belongs to machineId = ${owner.id}`);
    this.machineId = owner.id;
    this.machineName = owner.name;
  }
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`The database has user_version = ${storedVersion}; this release supports up to ${supportedVersion}`);
  }
}

/** Another process, such as a second browser tab, has the database open. */
export class DatabaseLockedError extends Error {
  override name = 'DatabaseLockedError';
}
