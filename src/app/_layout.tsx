export { RootLayout as default } from '../screens/shell/root-layout';
export { CrashScreen as ErrorBoundary } from '../screens/shell/crash-screen';
