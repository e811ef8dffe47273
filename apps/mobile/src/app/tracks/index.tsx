export { TracksScreen as default } from '@/features/tracks/presentation/tracks-screen';
