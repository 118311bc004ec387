import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { ignoreRejection } from '../utils/promises';

/** The cue repeats what the screen shows, so a device that cannot vibrate loses nothing else. */
export function playHapticCue(outcome: 'success' | 'error'): void {
  const feedbackType = outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(feedbackType).catch(ignoreRejection);
}
