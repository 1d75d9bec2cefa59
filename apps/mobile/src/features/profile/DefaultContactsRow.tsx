import { router } from 'expo-router';
import ContactRound from 'lucide-react-native/icons/contact-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/generated/endpoints.schemas';
import { Row } from '@/components/Row';
import { getDefaultContacts } from '@/features/contacts/contactsSchema';
import { i18n } from '@/i18n';

function formatContactCount(account: Account): string {
  const count = Object.values(getDefaultContacts(account)).filter(Boolean).length;
  return count > 0 ? i18n.t('profile.contacts.count', { count }) : i18n.t('profile.contacts.add');
}

export function DefaultContactsRow({ account }: { account?: Account }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon={ContactRound}
      label={t('profile.contacts.title')}
      value={account && formatContactCount(account)}
      onPress={() => router.push('/settings/contacts')}
    />
  );
}
