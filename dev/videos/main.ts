import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { isDeepStrictEqual } from 'node:util';

import { getVideoDuration, parseVideoId, VIDEO_IDS, type VideoId } from '../../Frontend/services/guide/videos';
import { type BrowserRenderer, openBrowserRenderer } from './browserRenderer';
import { computeFrame, computePosterFrame, type Frame, FRAMES_PER_SECOND } from './frames';
import { computeTranscriptHash, getVideoPath, VIDEO_DIRECTORY } from './videoFiles';

const FRAME_QUALITY = 0.97;
const POSTER_QUALITY = 0.8;

const FFMPEG_OPTIONS = [
  '-y -loglevel error',
  `-f image2pipe -c:v mjpeg -framerate ${FRAMES_PER_SECOND} -i -`,
  // JPEG is full-range BT.601, and phone decoders assume limited-range BT.709 at 720p.
  '-vf scale=in_color_matrix=bt601:out_color_matrix=bt709:out_range=tv,format=yuv420p',
  '-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709',
  `-c:v libx264 -profile:v main -level 3.1 -preset faster -crf 25 -g ${5 * FRAMES_PER_SECOND}`,
  '-movflags +faststart',
].flatMap((options) => options.split(' '));

async function* generateJpegFrames(renderer: BrowserRenderer, videoId: VideoId): AsyncGenerator<Buffer> {
  const frameCount = Math.round(getVideoDuration(videoId) * FRAMES_PER_SECOND);
  let rendered: { frame: Frame; jpeg: Buffer } | undefined;
  for (let index = 0; index < frameCount; index += 1) {
    const frame = computeFrame(videoId, index / FRAMES_PER_SECOND);
    if (!rendered || !isDeepStrictEqual(frame, rendered.frame)) {
      rendered = { frame, jpeg: await renderer.renderJpeg(frame, FRAME_QUALITY) };
    }
    yield rendered.jpeg;
  }
}

async function renderVideo(renderer: BrowserRenderer, videoId: VideoId): Promise<void> {
  const poster = await renderer.renderJpeg(computePosterFrame(videoId), POSTER_QUALITY);
  await writeFile(path.join(VIDEO_DIRECTORY, `${videoId}Poster.jpg`), poster);

  const videoPath = getVideoPath(videoId);
  const ffmpeg = spawn(
    'ffmpeg',
    [...FFMPEG_OPTIONS, '-metadata', `comment=${computeTranscriptHash(videoId)}`, videoPath],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  await Promise.all([once(ffmpeg, 'close'), pipeline(generateJpegFrames(renderer, videoId), ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${videoPath}`);
  const { size } = await stat(videoPath);
  console.log(`${videoId}.mp4: ${getVideoDuration(videoId)} s, ${(size / 1e6).toFixed(2)} MB`);
}

function requireVideoId(argument: string): VideoId {
  const videoId = parseVideoId(argument);
  if (!videoId) throw new Error(`Unknown video "${argument}": expected one of ${VIDEO_IDS.join(', ')}`);
  return videoId;
}

/** Renders the videos named in `commandArguments`, or all of them. */
async function renderVideos(commandArguments: string[]): Promise<void> {
  const videoIds = commandArguments.length > 0 ? commandArguments.map(requireVideoId) : VIDEO_IDS;
  if (spawnSync('ffmpeg', ['-version']).error) throw new Error('No ffmpeg on PATH: install a build with libx264');
  const renderer = await openBrowserRenderer();
  try {
    for (const videoId of videoIds) await renderVideo(renderer, videoId);
  } finally {
    await renderer.close();
  }
}

renderVideos(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
