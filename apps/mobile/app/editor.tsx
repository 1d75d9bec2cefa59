export { EditorScreen as default } from '@/features/post-editor/EditorScreen';
