import { queryClient } from '@/api/queryClient';
import { persistOptions } from '@/api/queryPersistence';
import { clearPrivateStores } from '@/storage/persistedStore';

import { useLastSignInStore } from './lastSignInStore';
import { clearSession, saveSession, type Session } from './sessionStore';

/** The data of an expired session remains only if the same user signs in again. */
export async function startSession(session: Session): Promise<void> {
  const { expiredUserId } = useLastSignInStore.getState();
  if (expiredUserId !== null && expiredUserId !== session.userId) await clearPrivateData();
  useLastSignInStore.setState({ expiredUserId: null });
  await saveSession(session);
  // Blocks and ownership make lists, posts and threads depend on the viewer.
  void queryClient.invalidateQueries();
}

export async function endSession(): Promise<void> {
  await clearSession();
  await clearPrivateData();
}

async function clearPrivateData(): Promise<void> {
  await clearPrivateStores();
  // Unlike `clear`, this also empties the screens that are mounted.
  void queryClient.resetQueries();
  await persistOptions.persister.removeClient();
}
