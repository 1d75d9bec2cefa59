export { CommunityRulesScreen as default } from '@/features/policies/PolicyScreens';
