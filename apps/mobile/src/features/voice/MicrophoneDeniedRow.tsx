import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { getServices } from '@/services/registry';

/** The settings row that explains why voice buttons are hidden, and opens the system's settings. */
export function MicrophoneDeniedRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon={MicOff}
      label={t('voice.denied.title')}
      description={t('voice.denied.description')}
      onPress={() => getServices().system.openSettings()}
    />
  );
}
