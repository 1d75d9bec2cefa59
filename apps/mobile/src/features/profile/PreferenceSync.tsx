import { useEffect } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { useUserId } from '@/features/auth/sessionStore';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { usePreferencesStore } from '@/features/preferences/preferencesStore';

import { useUpdateAccountMutation } from './useUpdateAccountMutation';

/** Copies the phone's language and city to the account whenever they differ. */
export function PreferenceSync(): null {
  const { language, cityId } = usePreferencesStore();
  const { data: account } = useAccountQuery();
  const { mutate } = useUpdateAccountMutation();
  const userId = useUserId();
  const isOnline = useIsOnline();

  const isWritable = isOnline && account?.id === userId && account.status === 'active';
  const needsUpdate = isWritable && (account.uiLanguage !== language || account.cityId !== cityId);

  useEffect(() => {
    if (needsUpdate && cityId) mutate({ uiLanguage: language, cityId });
  }, [needsUpdate, language, cityId, mutate]);

  return null;
}
