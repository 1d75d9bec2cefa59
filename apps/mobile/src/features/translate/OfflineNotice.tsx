import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Banner } from '@/components/Banner';

/** Says why translation is disabled, and offers the phrases, which work offline. */
export function OfflineNotice({
  onOpenPhrases,
}: {
  onOpenPhrases: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner
      icon={Languages}
      message={t('errors.offline')}
      action={{ label: t('translate.phrases.open'), onPress: onOpenPhrases }}
    />
  );
}
