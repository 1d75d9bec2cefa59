export { RootLayout as default } from '@/providers/RootLayout';
