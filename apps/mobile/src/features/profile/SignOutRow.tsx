import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { showErrorToast, showToast } from '@/components/toast';

import { signOut } from './signOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useMutation({
    mutationFn: signOut,
    onSuccess: () => showToast(t('profile.signOut.done')),
    onError: showErrorToast,
  });
  return (
    <>
      <Row
        icon={LogOut}
        color="accent"
        label={t('profile.signOut.label')}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('profile.signOut.title')}
          description={t('profile.signOut.description')}
          confirmLabel={t('profile.signOut.label')}
          isDestructive={false}
          onConfirm={() => mutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
