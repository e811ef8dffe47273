export { ShareScreen as default } from '@/features/sharing/presentation/share-screen';
