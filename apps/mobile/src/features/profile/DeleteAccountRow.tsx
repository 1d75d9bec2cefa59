import { useMutation } from '@tanstack/react-query';
import ContactRound from 'lucide-react-native/icons/contact-round';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { deleteAccount } from '@/api/generated/endpoints';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { getServices } from '@/services/registry';

import { clearAccountFromDevice } from './signOut';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row
        icon={Trash2}
        color="danger"
        label={t('profile.deletion.label')}
        value={isOnline ? undefined : t('errors.offline')}
        trailing={null}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: async ({ isRetry }: { isRetry: boolean }) => {
      // If only the response to an earlier attempt was lost, the session went with the account.
      await deleteAccount({
        validateStatus: (status) => status === 204 || (isRetry && status === 401),
      });
      await clearAccountFromDevice();
    },
    onSuccess: () => showToast(t('profile.deletion.done')),
  });
  return (
    <ConfirmSheet
      title={t('profile.deletion.title')}
      description={t('profile.deletion.description')}
      confirmLabel={t('profile.deletion.confirm')}
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate({ isRetry: mutation.isError })}
      onClose={onClose}
    >
      <RowGroup>
        <Row icon={LayoutList} label={t('profile.deletion.content')} />
        <Row icon={ContactRound} label={t('profile.deletion.personalDetails')} />
        <Row icon={Smartphone} label={t('profile.deletion.deviceData')} />
      </RowGroup>
      {getServices().identityProviders.apple && (
        <Text variant="caption" color="textSecondary">
          {t('profile.deletion.appleNote')}
        </Text>
      )}
    </ConfirmSheet>
  );
}
