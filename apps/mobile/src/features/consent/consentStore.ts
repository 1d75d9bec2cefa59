import * as z from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '@/storage/persistedStore';

/** Raise it when the disclosure covers more data, so that everyone is asked again. */
const DISCLOSURE_VERSION = 1;

const useConsentStore = createPersistedStore({
  name: 'consent',
  version: 1,
  isPrivate: true,
  schema: z.object({ acceptedVersion: z.number().nullable() }),
  initialState: { acceptedVersion: null },
});

/** The actions that wait for the user's answer. The sheet is open while there is one. */
const usePromptStore = create<{ resolvers: ((hasConsent: boolean) => void)[] }>(() => ({
  resolvers: [],
}));

/** Asks once before any text or audio goes to a model. Resolves to whether the user consents. */
export async function requireModelConsent(): Promise<boolean> {
  if (useConsentStore.getState().acceptedVersion === DISCLOSURE_VERSION) return true;
  return new Promise((resolve) => {
    usePromptStore.setState(({ resolvers }) => ({ resolvers: [...resolvers, resolve] }));
  });
}

export function grantModelConsent(): void {
  setModelConsent(true);
}

export function revokeModelConsent(): void {
  setModelConsent(false);
}

function setModelConsent(hasConsent: boolean): void {
  useConsentStore.setState({ acceptedVersion: hasConsent ? DISCLOSURE_VERSION : null });
  for (const resolve of usePromptStore.getState().resolvers) resolve(hasConsent);
  usePromptStore.setState({ resolvers: [] });
}

export function useHasModelConsent(): boolean {
  return useConsentStore(({ acceptedVersion }) => acceptedVersion === DISCLOSURE_VERSION);
}

export function useIsConsentRequested(): boolean {
  return usePromptStore(({ resolvers }) => resolvers.length > 0);
}
