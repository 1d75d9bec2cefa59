import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';

export function ClosedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={CircleSlash}
      title={t('postDetail.closed.title')}
      message={t('postDetail.closed.description')}
    />
  );
}
