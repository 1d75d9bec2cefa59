export { DefaultContactsScreen as default } from '@/features/profile/DefaultContactsScreen';
