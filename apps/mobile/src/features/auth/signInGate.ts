import { router } from 'expo-router';

import { clearSession, getSessionToken } from './sessionStore';

/** The interrupted action, which selects the sign-in screen's headline. */
export type SignInReason = 'account' | 'post' | 'answer' | 'assistant' | 'report' | 'expired';

let pendingSignIn: Promise<boolean> | undefined;
let resolvePendingSignIn: ((isSignedIn: boolean) => void) | undefined;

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

export async function replaceRejectedToken(rejectedToken: string): Promise<unknown> {
  // A parallel request, or a sign-out, has already dropped this token.
  if (rejectedToken !== getSessionToken()) return pendingSignIn;
  return Promise.all([clearSession(), requireSignIn('expired')]);
}
