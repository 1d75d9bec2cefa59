import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UiLanguage } from '@/api/generated/endpoints.schemas';
import { buildOptions } from '@/components/options';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useUserId } from '@/features/auth/sessionStore';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { ConsentRow } from '@/features/consent/ConsentRow';
import { updatePreferences, usePreferencesStore } from '@/features/preferences/preferencesStore';
import { MicrophoneDeniedRow } from '@/features/voice/MicrophoneDeniedRow';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { LANGUAGE_NAMES } from '@/i18n';

import { DefaultContactsRow } from './DefaultContactsRow';
import { OptionRow } from './OptionRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = buildOptions(UiLanguage, (language) => LANGUAGE_NAMES[language]);

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const preferences = usePreferencesStore();
  const isSignedIn = useUserId() !== null;
  const { data: account } = useAccountQuery();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  return (
    <RowGroup>
      {isSignedIn && account?.status !== 'suspended' && <DefaultContactsRow account={account} />}
      <Row
        icon={MapPin}
        label={t('profile.city')}
        value={getCityName(city)}
        onPress={() => router.push('/city-picker')}
      />
      <OptionRow
        icon={Languages}
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <OptionRow
        icon={SunMoon}
        label={t('profile.appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <ConsentRow />
      {isMicrophoneDenied && <MicrophoneDeniedRow />}
    </RowGroup>
  );
}
