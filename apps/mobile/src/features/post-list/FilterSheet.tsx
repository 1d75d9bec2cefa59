import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { PostFilters } from '@/features/posts/postFilters';
import { spacing } from '@/theme';

import { JobFilters, ListingTypeFilter, PriceFilter, RegionFilters } from './FilterFields';
import { filterFormSchema, toFilterFormValues } from './filterForm';

export type FilterScope = 'all' | 'price';

interface FilterSheetProps {
  /** Which filters the sheet shows and resets. */
  scope: FilterScope;
  filters: PostFilters;
  onApply: (changes: PostFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ scope, filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { category } = filters;
  const form = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFilterFormValues(filters),
  });

  const applyFilters = form.handleSubmit((changes) => {
    onApply(changes);
    onClose();
  });

  function resetFilters(): void {
    const keptFilters = scope === 'price' ? filters : { category };
    form.reset(toFilterFormValues({ ...keptFilters, minPrice: undefined, maxPrice: undefined }));
  }

  const footer = (
    <View style={styles.buttons}>
      <Button variant="secondary" label={t('postList.filters.reset')} onPress={resetFilters} />
      <Button
        label={t('postList.filters.apply')}
        onPress={applyFilters}
        style={styles.applyButton}
      />
    </View>
  );

  return (
    <Sheet title={t('postList.filters.title')} footer={footer} onClose={onClose}>
      <FormProvider {...form}>
        {scope === 'all' && <RegionFilters />}
        {category && category !== 'help' && (
          <>
            <PriceFilter category={category} />
            {scope === 'all' && category === 'job' && <JobFilters />}
            {scope === 'all' && <ListingTypeFilter category={category} />}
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
