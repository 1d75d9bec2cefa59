import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

import type { ContactAction } from './contactActions';
import { copyContact } from './useContactOpener';

/** Offers a contact that no app opened. It is no error: cancelling iOS's call prompt shows it too. */
export function CopyContactBanner({ action }: { action: ContactAction }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={action.icon}
      title={action.value}
      message={t('postDetail.contact.notOpened')}
      action={{ label: t('common.copy'), onPress: () => void copyContact(action) }}
    />
  );
}
