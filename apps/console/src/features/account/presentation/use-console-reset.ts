import { fromAsyncThrowable } from 'neverthrow';

import { useCore } from '../../../core/core-context';
import { MEMBERSHIP_QUERY_KEY } from '../../../core/server-calls/create-query-client';
import { eraseUserStorage } from '../../../core/user-storage';

/** Returns a function that erases a user's data from storage and from memory. */
export function useConsoleReset(userId: string): () => void {
  const { queryClient } = useCore();

  async function resetConsole(): Promise<void> {
    // A blocked storage throws, and holds nothing to erase.
    await fromAsyncThrowable(eraseUserStorage)(userId);
    // This unmounts the map screen, whose unload warning would ask again.
    await queryClient.resetQueries({ queryKey: [MEMBERSHIP_QUERY_KEY] });
    // After `location.assign`, the back/forward cache would keep this page.
    location.replace('/');
  }
  return () => void resetConsole();
}
