export { TrackScreen as default } from '@/features/tracks/presentation/track-screen';
