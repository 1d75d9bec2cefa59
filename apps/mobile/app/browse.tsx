export { PostListScreen as default } from '@/features/post-list/PostListScreen';
