import * as z from 'zod';
import { create } from 'zustand';

import { getServices } from '@/services/registry';

const STORAGE_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export async function restoreSession(): Promise<void> {
  const storedJson = await getServices().secureStorage.getItem(STORAGE_KEY);
  useSessionStore.setState({
    session: storedJson ? sessionSchema.parse(JSON.parse(storedJson)) : null,
  });
}

export async function saveSession(session: Session): Promise<void> {
  useSessionStore.setState({ session });
  await getServices().secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export async function clearSession(): Promise<void> {
  useSessionStore.setState({ session: null });
  await getServices().secureStorage.removeItem(STORAGE_KEY);
}

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

/** The signed-in user's id, or null for a guest. */
export function useUserId(): string | null {
  return useSessionStore((state) => state.session?.userId ?? null);
}
