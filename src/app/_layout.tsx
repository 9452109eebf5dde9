export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
export { RootLayout as default } from '@/shell/root-layout';
