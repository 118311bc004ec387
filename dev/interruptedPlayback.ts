/**
 * In a browser, expo-video drops the promise of `play()`, which rejects with `AbortError` when the user leaves
 * a video that is still starting. The dev server would show that as a crash.
 */
export function handleInterruptedPlayback(): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).catch((error: unknown) => {
      if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    });
  };
}
