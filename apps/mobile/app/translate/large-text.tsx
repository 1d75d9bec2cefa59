export { LargeTextScreen as default } from '@/features/translate/large-text/LargeTextScreen';
