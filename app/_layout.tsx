export { RootLayout as default } from '../src/screens/RootLayout';
export { ErrorScreen as ErrorBoundary } from '../src/screens/ErrorScreen';

// Home stays below a screen that a link opens.
export const unstable_settings = { anchor: 'index' };
