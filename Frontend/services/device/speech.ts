import { speak, stop } from 'expo-speech';

/** Without a region: expo-speech on Android passes the whole tag to `Locale` as a language code. */
const SPEECH_LANGUAGE = 'en';

// Speech repeats what the screen shows, so a device without a voice loses nothing else.
const ignoreRejection = (): void => undefined;

/** Speaks `text` in place of whatever is being spoken. Queued speech would announce outdated values. */
export function speakText(text: string): void {
  stop()
    // The app's own audio session on iOS obeys the silent switch.
    .then(() => speak(text, { language: SPEECH_LANGUAGE, useApplicationAudioSession: false }))
    .catch(ignoreRejection);
}

export function stopSpeech(): void {
  stop().catch(ignoreRejection);
}
