import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useCityDetectionMutation } from '@/features/cities/cityDetection';

import { NearbyIllustration } from './NearbyIllustration';
import { OnboardingStep } from './OnboardingStep';

/** Explains the location permission before the system asks for it. */
export function LocationScreen(): ReactElement {
  const { t } = useTranslation();
  const detection = useCityDetectionMutation();

  function startDetection(): void {
    detection.mutate(undefined, {
      onSuccess: (result) =>
        router.push(
          result.status === 'found'
            ? { pathname: '/onboarding/city', params: { cityId: result.city.id } }
            : { pathname: '/city-picker', params: { locationFailure: result.status } }
        ),
    });
  }

  function openCityPicker(): void {
    // A pending detection must not navigate while the user is in the picker.
    detection.reset();
    router.push('/city-picker');
  }

  return (
    <Screen hasGradient>
      <ScreenHeader />
      <OnboardingStep
        illustration={<NearbyIllustration icon={MapPin} />}
        title={t('onboarding.location.title')}
        description={t('onboarding.location.description')}
        actions={
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {t('onboarding.location.privacy')}
            </Text>
            <Button
              icon={LocateFixed}
              label={t(detection.isPending ? 'cities.locating' : 'cities.useLocation')}
              isLoading={detection.isPending}
              onPress={startDetection}
            />
            <Button
              variant="secondary"
              label={t('onboarding.location.chooseCity')}
              onPress={openCityPicker}
            />
          </>
        }
      />
    </Screen>
  );
}
