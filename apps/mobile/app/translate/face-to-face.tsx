export { FaceToFaceScreen as default } from '@/features/translate/conversation/FaceToFaceScreen';
