export { OfflineMapsScreen as default } from '@/features/offline-maps/presentation/offline-maps-screen';
