import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

import { getPolicyTitle, openPolicy } from './policies';
import { SupportRow } from './SupportRow';

export function SafetyRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={ShieldCheck}
        label={getPolicyTitle('safety')}
        onPress={() => openPolicy('safety')}
      />
      <Row
        icon={UserRoundX}
        label={t('policies.blockedUsers')}
        onPress={() => router.push('/settings/blocked-users')}
      />
      <Row icon={ScrollText} label={getPolicyTitle('rules')} onPress={() => openPolicy('rules')} />
      <Row icon={Lock} label={getPolicyTitle('privacy')} onPress={() => openPolicy('privacy')} />
      <SupportRow />
    </RowGroup>
  );
}
