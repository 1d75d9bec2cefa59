import { router } from 'expo-router';
import * as z from 'zod';

import { ApiError } from '@/api/errors';

import { useLastSignInStore } from './lastSignInStore';
import { clearSession, getSessionToken, useSessionStore } from './sessionStore';

export const signInReasonSchema = z
  .enum(['account', 'post', 'answer', 'assistant', 'report', 'expired'])
  .catch('account');

/** The interrupted action, which selects the sign-in screen's headline. */
export type SignInReason = z.infer<typeof signInReasonSchema>;

let pendingSignIn: Promise<boolean> | undefined;
let resolvePendingSignIn: ((isSignedIn: boolean) => void) | undefined;
// Every request that carried the same rejected token shares one renewal.
let lastRenewal: { rejectedToken: string; completion: Promise<void> } | undefined;

/** Opens sign-in for a guest. Resolves, once sign-in has closed, to whether a session exists. */
export function requireSignIn(reason: SignInReason): Promise<boolean> {
  if (pendingSignIn) return pendingSignIn;
  if (getSessionToken()) return Promise.resolve(true);
  pendingSignIn = new Promise((resolve) => {
    resolvePendingSignIn = resolve;
  });
  router.push({ pathname: '/sign-in', params: { reason } });
  return pendingSignIn;
}

/** Resumes the interrupted actions. The sign-in flow calls it when it unmounts. */
export function settleSignIn(): void {
  resolvePendingSignIn?.(getSessionToken() !== null);
  pendingSignIn = undefined;
}

/** Asks for sign-in after a 401. Rejects if another user signs in, so no request repeats as theirs. */
export async function replaceRejectedToken(rejectedToken: string): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session?.token === rejectedToken) {
    lastRenewal = { rejectedToken, completion: renewSession(session.userId) };
  }
  // A token without a renewal was dropped by a sign-out.
  if (lastRenewal?.rejectedToken !== rejectedToken) throw new ApiError('not_authenticated');
  return lastRenewal.completion;
}

async function renewSession(expiredUserId: string): Promise<void> {
  useLastSignInStore.setState({ expiredUserId });
  await Promise.all([clearSession(), requireSignIn('expired')]);
  const { session } = useSessionStore.getState();
  if (session && session.userId !== expiredUserId) throw new ApiError('permission_denied');
}
