import { createContext, use } from 'react';

import type { SignInResult } from '@/api/generated/endpoints.schemas';

/** A verified user who has no display name yet. */
export interface PendingUser {
  token: string;
  suggestedName: string;
}

export interface SignInFlow {
  pendingUser: PendingUser | null;
  /** Starts the session, or opens the display-name step if the user has no name. */
  continueSignIn: (
    result: Pick<SignInResult, 'token' | 'user'>,
    suggestedName?: string
  ) => Promise<void>;
}

export const SignInFlowContext = createContext<SignInFlow | null>(null);

export function useSignInFlow(): SignInFlow {
  const flow = use(SignInFlowContext);
  if (!flow) throw new Error('useSignInFlow was called outside SignInLayout.');
  return flow;
}
