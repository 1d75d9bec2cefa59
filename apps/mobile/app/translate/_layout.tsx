export { TranslateLayout as default } from '@/features/translate/TranslateLayout';
