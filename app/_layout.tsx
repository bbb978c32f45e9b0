export { CrashScreen as ErrorBoundary } from '@/screens/app/CrashScreen';
export { RootLayout as default } from '@/screens/app/RootLayout';

// A deep link opens over the tabs, so that Back leads into the app instead of leaving it.
export const unstable_settings = { anchor: '(tabs)' };
