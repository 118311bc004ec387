import { readFileSync, statSync } from 'node:fs';

import { GUIDE_STEP_IDS } from '../../Frontend/services/guide/guideSteps';
import { getVideoDuration, listChapters, VIDEO_IDS } from '../../Frontend/services/guide/videos';
import { computeTranscriptHash, getVideoPath } from './videoFiles';

/** The Main profile allows only 8-bit 4:2:0 samples. */
const H264_MAIN_PROFILE = 77;

describe.each(VIDEO_IDS)('video %s', (videoId) => {
  test('was rendered from the current transcript (otherwise run `npm run render:videos`)', () => {
    expect(readFileSync(getVideoPath(videoId)).includes(computeTranscriptHash(videoId))).toBe(true);
  });

  test('is H.264 yuv420p, and lasts 30 to 90 s', () => {
    const bytes = readFileSync(getVideoPath(videoId));
    expect(bytes[bytes.indexOf('avcC') + 5]).toBe(H264_MAIN_PROFILE);
    expect(getVideoDuration(videoId)).toBeGreaterThanOrEqual(30);
    expect(getVideoDuration(videoId)).toBeLessThanOrEqual(90);
  });

  test('shows each caption long enough to read at 17 characters a second', () => {
    const cues = listChapters(videoId).flatMap((chapter) => chapter.cues);
    expect(cues.filter(({ caption, durationS }) => caption.length / durationS > 17)).toEqual([]);
  });
});

test('the videos cover every guide step in order, within 12 MB', () => {
  expect(VIDEO_IDS.flatMap(listChapters).map(({ stepId }) => stepId)).toEqual(GUIDE_STEP_IDS);
  expect(VIDEO_IDS.reduce((sum, videoId) => sum + statSync(getVideoPath(videoId)).size, 0)).toBeLessThanOrEqual(12e6);
});
