export { CrashScreen as ErrorBoundary } from '@/screens/app/CrashScreen';
export { RootLayout as default } from '@/screens/app/RootLayout';
