import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic } from '@/components/haptics';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/toast';
import { DisplayNameField } from '@/features/auth/DisplayNameField';
import { useDisplayNameForm } from '@/features/auth/displayNameForm';

import { useUpdateAccountMutation } from './useUpdateAccountMutation';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setFocus } = useDisplayNameForm(displayName);
  const mutation = useUpdateAccountMutation();

  const submitForm = handleSubmit((values) => {
    mutation.mutate(values, {
      onSuccess: () => {
        onClose();
        showToast(t('profile.name.saved'));
      },
    });
  }, playErrorHaptic);

  return (
    <Sheet
      title={t('profile.name.edit')}
      description={t('profile.name.description')}
      onClose={onClose}
      onShow={() => setFocus('displayName')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={mutation.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <DisplayNameField autoFocus={false} control={control} onSubmit={submitForm} />
      <ErrorBanner error={mutation.error} onRetry={submitForm} />
    </Sheet>
  );
}
