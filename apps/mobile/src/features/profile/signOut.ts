import { deleteSession } from '@/api/generated/endpoints';
import { endSession } from '@/features/auth/sessionLifecycle';
import { getSessionToken } from '@/features/auth/sessionStore';
import { clearDraftPhotos } from '@/features/post-editor/draftPhotos';

export async function clearAccountFromDevice(): Promise<void> {
  await endSession();
  clearDraftPhotos();
}

export async function signOut(): Promise<void> {
  const token = getSessionToken();
  await clearAccountFromDevice();
  // Sign-out also works offline: the token's only copy is gone, and its session expires unused.
  deleteSession({ headers: { Authorization: `Bearer ${token}` } }).catch(() => {});
}
