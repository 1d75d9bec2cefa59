export { SavedConversationScreen as default } from '@/features/translate/saved/SavedConversationScreen';
