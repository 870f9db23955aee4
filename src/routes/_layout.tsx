import { ScreenErrorBoundary } from '@/screens/root/error-boundaries';

export { RootLayout as default } from '@/screens/root';
export { RootErrorBoundary as ErrorBoundary } from '@/screens/root/error-boundaries';

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
