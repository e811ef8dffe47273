import { router } from 'expo-router';

/** Shares the object, route or track `id`. Without `id` the user picks items. */
export function openShareScreen(id?: string): void {
  router.push({
    pathname: '/share',
    params: id === undefined ? {} : { ids: id },
  });
}
