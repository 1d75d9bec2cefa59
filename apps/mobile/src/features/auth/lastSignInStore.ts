import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

/** Outlives an expired session, and Android killing the app while the user reads the code. */
export const useLastSignInStore = createPersistedStore({
  name: 'lastSignIn',
  version: 1,
  isPrivate: true,
  schema: z.object({
    /** The user whose session the server rejected, and whose private data is still here. */
    expiredUserId: z.string().nullable(),
    email: z.string(),
    /** When the unused code for `email` was sent, in epoch milliseconds. Zero if there is none. */
    codeSentAt: z.number(),
  }),
  initialState: { expiredUserId: null, email: '', codeSentAt: 0 },
});
