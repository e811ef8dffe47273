export { SendPositionScreen as default } from '@/features/sharing/presentation/send-position-screen';
