import { speak, stop } from 'expo-speech';

import { ignoreRejection } from '../utils/promises';

/** Without a region: expo-speech on Android passes the whole tag to `Locale` as a language code. */
const SPEECH_LANGUAGE = 'en';

/** Speaks `text` in place of whatever is being spoken. Queued speech would announce outdated values. */
export function speakText(text: string): void {
  stop()
    // The app's own audio session on iOS obeys the silent switch.
    .then(() => speak(text, { language: SPEECH_LANGUAGE, useApplicationAudioSession: false }))
    // Speech repeats what the screen shows, so a device without a voice loses nothing else.
    .catch(ignoreRejection);
}

export function stopSpeech(): void {
  stop().catch(ignoreRejection);
}
