import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';

import { contactSupport } from './support';

export function SupportRow(): ReactElement {
  const { t } = useTranslation();
  return <Row icon={LifeBuoy} label={t('policies.support.contact')} onPress={contactSupport} />;
}
