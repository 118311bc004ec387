import { router } from 'expo-router';

/** Returns to Home and removes every other screen from the stack. */
export function navigateHome(): void {
  router.dismissTo('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
