import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import type { PostFilters } from '@/features/posts/postFilters';
import { spacing } from '@/theme';

import { DistrictFilter, JobFilters, ListingTypeFilter, PriceFilter } from './FilterFields';
import { filterFormSchema, toFilterFormValues } from './filterForm';

interface FilterSheetProps {
  filters: PostFilters;
  onApply: (changes: PostFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { category } = filters;
  const form = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filters),
  });

  const applyFilters = form.handleSubmit((changes) => {
    onApply(changes);
    onClose();
  });

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('postList.filters.reset')}
        onPress={() => form.reset(toFilterFormValues({ category }))}
      />
      <Button
        label={t('postList.filters.apply')}
        onPress={applyFilters}
        style={styles.applyButton}
      />
    </View>
  );

  return (
    <Sheet title={t('postList.filters.title')} footer={footer} onClose={onClose}>
      <RowGroup>
        <Row
          icon={MapPin}
          label={t('postList.filters.city')}
          value={getCityName(city)}
          onPress={() => router.push('/city-picker')}
        />
      </RowGroup>
      <FormProvider {...form}>
        <DistrictFilter city={city} />
        {category && category !== 'help' && (
          <>
            <PriceFilter category={category} currency={city.currency} />
            {category === 'job' && <JobFilters />}
            <ListingTypeFilter category={category} />
          </>
        )}
      </FormProvider>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  applyButton: { flex: 1 },
});
