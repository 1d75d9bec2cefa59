export { CityProposalScreen as default } from '@/features/onboarding/CityProposalScreen';
