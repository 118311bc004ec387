import { CrashScreen } from '../components/shell/CrashScreen';

export { CrashScreen as ErrorBoundary };
export { RootStack as default } from '../components/shell/RootStack';

export const unstable_settings = {
  /** A deep link opens above Home, so that Back always leads somewhere. */
  anchor: 'index',
  /** Unlike the layout's `ErrorBoundary`, this keeps the navigator mounted, so the user can leave the screen. */
  screenErrorBoundary: CrashScreen,
};
