import { z } from 'zod';

import type { DraftKey, DraftRepository } from '../storage/repositories';

const PICK_KEY: DraftKey = { kind: 'imagePick', ownerId: null };

const pickSchema = z.object({ returnHref: z.string(), isReopened: z.boolean() });

/**
 * Runs `openPicker` with `returnHref` on record. Android may end the app while the camera app is open;
 * a record that outlives the process marks the pick as interrupted.
 */
export async function trackPick<Result>(
  drafts: DraftRepository,
  returnHref: string,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  await drafts.write(PICK_KEY, { returnHref, isReopened: false });
  try {
    return await openPicker();
  } finally {
    await drafts.remove(PICK_KEY);
  }
}

/** Returns the `returnHref` of an interrupted pick once, so that a route which fails to open is not retried. */
export async function takeInterruptedHref(drafts: DraftRepository): Promise<string | null> {
  const pick = await drafts.read(PICK_KEY, pickSchema);
  if (!pick || pick.isReopened) return null;
  await drafts.write(PICK_KEY, { ...pick, isReopened: true });
  return pick.returnHref;
}

/** Removes the record of an interrupted pick if it belongs to `returnHref`, and returns whether it did. */
export async function claimInterruptedPick(drafts: DraftRepository, returnHref: string): Promise<boolean> {
  const pick = await drafts.read(PICK_KEY, pickSchema);
  if (pick?.returnHref !== returnHref) return false;
  await drafts.remove(PICK_KEY);
  return true;
}
