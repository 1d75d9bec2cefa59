import { Redirect, router, useLocalSearchParams } from 'expo-router';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { findCity, getCityName } from '@/features/cities/cities';
import { updatePreferences } from '@/features/preferences/preferencesStore';

import { NearbyIllustration } from './NearbyIllustration';
import { OnboardingStep } from './OnboardingStep';

/** Confirming sets the city, and RootStack then replaces onboarding with the tabs. */
export function CityProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const { cityId } = useLocalSearchParams<{ cityId: string }>();
  const city = findCity(cityId);
  if (!city) return <Redirect href="/onboarding" />;

  const cityName = getCityName(city);
  return (
    <Screen hasGradient>
      <ScreenHeader />
      <OnboardingStep
        illustration={<NearbyIllustration icon={MapPinCheck} />}
        title={t('onboarding.proposal.title', { city: cityName })}
        description={t('onboarding.proposal.description', { city: cityName })}
        actions={
          <>
            <Button
              label={t('onboarding.proposal.confirm', { city: cityName })}
              onPress={() => updatePreferences({ cityId: city.id })}
            />
            <Button
              variant="secondary"
              label={t('onboarding.proposal.chooseAnother')}
              onPress={() => router.push('/city-picker')}
            />
          </>
        }
      />
    </Screen>
  );
}
