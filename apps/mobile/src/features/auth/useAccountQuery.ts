import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAccount } from '@/api/generated/endpoints';
import type { Account } from '@/api/generated/endpoints.schemas';
import { queryKeys } from '@/api/queryKeys';

import { useUserId } from './sessionStore';

export function useAccountQuery(): UseQueryResult<Account> {
  const userId = useUserId();
  return useQuery({
    queryKey: queryKeys.accountProfile,
    queryFn: ({ signal }) => getAccount({ signal }),
    enabled: userId !== null,
  });
}
