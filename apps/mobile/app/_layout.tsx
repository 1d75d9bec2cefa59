export { RootErrorScreen as ErrorBoundary } from '@/providers/RootErrorScreen';
export { RootLayout as default } from '@/providers/RootLayout';
