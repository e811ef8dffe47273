import { router } from 'expo-router';

export function openTrackScreen(trackId: string): void {
  router.navigate(`/tracks/${trackId}`);
}
