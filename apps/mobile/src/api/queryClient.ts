import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from './errors';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_MAX_AGE_MS,
      // A timeout is not retried, so that Retry appears after REQUEST_TIMEOUT_MS.
      retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'offline'),
    },
    // An offline write fails at once instead of running later, when the user no longer expects it.
    mutations: { networkMode: 'always' },
  },
});
