export { ErrorScreen as ErrorBoundary } from '../src/screens/root/ErrorScreen';
export { RootLayout as default } from '../src/screens/root/RootLayout';
