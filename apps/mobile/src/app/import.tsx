export { ImportScreen as default } from '@/features/sharing/presentation/import-screen';
