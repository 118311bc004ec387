export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';
export { RootStack as default } from '../components/shell/RootStack';

/** A deep link opens above Home, so that Back always leads somewhere. */
export const unstable_settings = { anchor: 'index' };
