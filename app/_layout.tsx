export { CrashScreen as ErrorBoundary } from '@/features/shell/CrashScreen';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
