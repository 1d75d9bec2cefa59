import { type FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { City } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { VirtualList } from '@/components/VirtualList';
import { updatePreferences } from '@/features/preferences/preferencesStore';
import { spacing } from '@/theme';

import { LOCATION_FAILURES } from './cityDetection';
import { CityDetectionSection } from './CityDetectionSection';
import { buildCityListItems, type CityListItem } from './cityListItems';
import { CityRow } from './CityRow';
import { getCountryName } from './countries';
import { useOptionalCity } from './useCity';

export function CityPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { locationFailure } = useLocalSearchParams();
  const currentCity = useOptionalCity();
  const paddingBottom = useBottomPadding();
  const listRef = useRef<FlashListRef<CityListItem>>(null);
  const [query, setQuery] = useState('');

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectCity(city: City): void {
    updatePreferences({ cityId: city.id });
    // The first city ends onboarding, which removes the screens below this one.
    if (currentCity) goBack();
    else router.replace('/');
  }

  function renderItem({ item }: { item: CityListItem }): ReactElement {
    return item.type === 'country' ? (
      <Text role="heading" variant="label" color="textSecondary" style={styles.country}>
        {getCountryName(item.countryCode)}
      </Text>
    ) : (
      <CityRow
        item={item}
        isCurrent={item.city === currentCity}
        onPress={() => selectCity(item.city)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('cities.title')} />
      <View style={styles.search}>
        <SearchField
          value={query}
          placeholder={t('cities.searchPlaceholder')}
          spellCheck={false}
          onChangeText={changeQuery}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <VirtualList
          ref={listRef}
          data={buildCityListItems(query, currentCity)}
          keyExtractor={(item) => (item.type === 'country' ? item.countryCode : item.city.id)}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
          ListHeaderComponent={
            query.trim() ? null : (
              <CityDetectionSection
                initialFailure={LOCATION_FAILURES.find((failure) => failure === locationFailure)}
                onDetect={selectCity}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={MapPinOff}
              title={t('cities.noMatch.title', { query: query.trim() })}
              description={t('cities.noMatch.description')}
              action={{
                label: t('cities.noMatch.action'),
                variant: 'secondary',
                onPress: () => changeQuery(''),
              }}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { flex: 1 },
  country: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
