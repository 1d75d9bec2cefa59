import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { updateAccount } from '@/api/generated/endpoints';
import type { Account, PatchedAccountUpdateRequest } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { requireSignIn } from '@/features/auth/signInGate';

export function useUpdateAccountMutation(): UseMutationResult<
  Account,
  Error,
  PatchedAccountUpdateRequest
> {
  return useMutation({
    mutationFn: async (changes: PatchedAccountUpdateRequest) => {
      // A form stays open if the user declines to sign in after a 401.
      await requireSignIn('expired');
      return updateAccount(changes);
    },
    onSuccess: (account, changes) => {
      // A response that arrives after sign-out must not refill the cache.
      queryClient.setQueryData<Account>(queryKeys.accountProfile, (cachedAccount) =>
        cachedAccount?.id === account.id ? account : cachedAccount
      );
      // Cached posts and answers carry the name.
      if (changes.displayName) void queryClient.invalidateQueries();
    },
  });
}
