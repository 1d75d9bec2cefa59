export { SavedConversationListScreen as default } from '@/features/translate/saved/SavedConversationListScreen';
