export { PhotoViewerScreen as default } from '@/features/post-detail/PhotoViewerScreen';
