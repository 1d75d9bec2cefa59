import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';

import { requireModelConsent, revokeModelConsent, useHasModelConsent } from './consentStore';

/** The settings row. Switching it on shows the disclosure first. */
export function ConsentRow(): ReactElement {
  const { t } = useTranslation();
  const hasConsent = useHasModelConsent();
  return (
    <SwitchRow
      icon={Sparkles}
      label={t('consent.setting.label')}
      description={t('consent.setting.description')}
      value={hasConsent}
      onChange={hasConsent ? revokeModelConsent : requireModelConsent}
    />
  );
}
