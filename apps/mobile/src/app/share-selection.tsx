export { ShareSelectionScreen as default } from '@/features/sharing/presentation/share-screen';
