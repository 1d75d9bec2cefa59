export { SafetyTipsScreen as default } from '@/features/policies/PolicyScreens';
