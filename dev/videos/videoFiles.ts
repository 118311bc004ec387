import { createHash } from 'node:crypto';
import path from 'node:path';

import { listChapters, type VideoId } from '../../Frontend/services/guide/videos';

export const VIDEO_DIRECTORY = path.join(__dirname, '../../Frontend/assets/videos');

export function getVideoPath(videoId: VideoId): string {
  return path.join(VIDEO_DIRECTORY, `${videoId}.mp4`);
}

/** Stored in the video's metadata, so that a test can tell when the transcript no longer matches the picture. */
export function computeTranscriptHash(videoId: VideoId): string {
  const transcript = listChapters(videoId).flatMap(({ cues }) =>
    cues.map(({ caption, startS, endS }) => [caption, startS, endS]),
  );
  return createHash('sha256').update(JSON.stringify(transcript)).digest('hex');
}
