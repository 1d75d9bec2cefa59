export { PrivacyNoticeScreen as default } from '@/features/policies/PolicyScreens';
