export { ServerScreen as default } from '@/features/group/presentation/server-screen';
