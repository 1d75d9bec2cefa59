export { DisplayNameScreen as default } from '@/features/auth/DisplayNameScreen';
