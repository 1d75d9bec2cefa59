import { useMutation } from '@tanstack/react-query';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { updateAccount } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic } from '@/components/haptics';

import { DisplayNameField } from './DisplayNameField';
import { type DisplayNameValues, useDisplayNameForm } from './displayNameForm';
import { useSignInFlow } from './signInFlow';
import { SignInPage } from './SignInPage';
import { StepHeading } from './StepHeading';

export function DisplayNameScreen(): ReactElement {
  const { pendingUser, continueSignIn } = useSignInFlow();
  if (!pendingUser) throw new Error('DisplayNameScreen was rendered without a pendingUser.');
  const { token, suggestedName } = pendingUser;

  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useDisplayNameForm(suggestedName);
  const mutation = useMutation({
    mutationFn: async (values: DisplayNameValues) => {
      const user = await updateAccount(values, { headers: { Authorization: `Bearer ${token}` } });
      await continueSignIn({ token, user });
    },
  });
  const submitForm = handleSubmit((values) => mutation.mutate(values), playErrorHaptic);

  return (
    <SignInPage leadingButton="close">
      <StepHeading
        icon={UserRoundPen}
        title={t('auth.name.title')}
        description={t('auth.name.description')}
      />
      <DisplayNameField control={control} onSubmit={submitForm} />
      <ErrorBanner error={mutation.error} onRetry={submitForm} />
      <Button
        label={t('common.continue')}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
    </SignInPage>
  );
}
