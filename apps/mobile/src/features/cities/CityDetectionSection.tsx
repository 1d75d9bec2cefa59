import * as Location from 'expo-location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import type { City } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Spinner } from '@/components/Spinner';
import { getServices } from '@/services/registry';
import { spacing } from '@/theme';

import { type LocationFailure, useCityDetectionMutation } from './cityDetection';

interface CityDetectionSectionProps {
  /** Why onboarding could not propose a city. */
  initialFailure?: LocationFailure;
  onDetect: (city: City) => void;
}

/** The "use my location" row, and the reason why the last attempt found no city. */
export function CityDetectionSection({
  initialFailure,
  onDetect,
}: CityDetectionSectionProps): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState(initialFailure);
  const detection = useCityDetectionMutation();

  // The user may return from Settings with the permission granted.
  useEffect(() => {
    if (failure !== 'denied') return undefined;
    const subscription = AppState.addEventListener('change', async () => {
      if ((await Location.getForegroundPermissionsAsync()).granted) setFailure(undefined);
    });
    return () => subscription.remove();
  }, [failure]);

  function startDetection(): void {
    detection.mutate(undefined, {
      onSuccess: (result) =>
        result.status === 'found' ? onDetect(result.city) : setFailure(result.status),
    });
  }

  const settingsAction = {
    label: t('common.settings'),
    onPress: () => void getServices().system.openSettings(),
  };
  return (
    <View style={styles.section}>
      {failure && (
        <Banner
          icon={LocateOff}
          message={t(`cities.locationFailure.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      <RowGroup>
        <Row
          icon={LocateFixed}
          color="accent"
          label={t(detection.isPending ? 'cities.locating' : 'cities.useLocation')}
          trailing={detection.isPending ? <Spinner /> : null}
          aria-busy={detection.isPending}
          onPress={startDetection}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
