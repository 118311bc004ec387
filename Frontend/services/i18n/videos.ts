export const videosText = {
  title: 'Videos',
  offlineNote: 'The videos have captions instead of sound, and play without a network.',
  transcript: 'Transcript',
  failedTitle: 'This video could not be played',
  failedMessage: 'The transcript and the 3D guide cover the same steps.',
  /** Burned into the title cards: run `npm run render:videos` after changing them. */
  videos: {
    setup: { title: 'Setup', summary: 'Lock out, then mount the units' },
    laserAdjustment: { title: 'Laser adjustment', summary: 'Match the units and aim the beams' },
    measurement: { title: 'Measurement', summary: 'Four distances and three readings' },
    correction: { title: 'Correction', summary: 'Shim, move, tighten and check' },
  },
  formatPosition: (videoNumber: number, videoCount: number): string => `Video ${videoNumber} of ${videoCount}`,
  formatPlay: (title: string): string => `Play ${title}`,
  formatNext: (title: string): string => `Next video: ${title}`,
  formatTime: (timeS: number): string => `${Math.floor(timeS / 60)}:${String(Math.floor(timeS % 60)).padStart(2, '0')}`,
} as const;
