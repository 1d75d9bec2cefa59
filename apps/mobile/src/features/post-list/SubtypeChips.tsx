import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ItemCategory, JobType, RentalType } from '@/api/generated/endpoints.schemas';
import { ChipGroup } from '@/components/ChipGroup';
import { buildOptions } from '@/components/options';
import type { PostFilters } from '@/features/posts/postFilters';
import { spacing } from '@/theme';

const FILTER_NAME_BY_CATEGORY = {
  job: 'jobType',
  rental: 'rentalType',
  item: 'itemCategory',
} as const;

interface SubtypeChipsProps {
  filters: PostFilters;
  onChange: (changes: PostFilters) => void;
}

/** The row of job types, rental types or item categories. */
export function SubtypeChips({ filters, onChange }: SubtypeChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { category } = filters;
  if (!category || category === 'help') return null;

  const filterName = FILTER_NAME_BY_CATEGORY[category];
  const optionsByCategory = {
    job: buildOptions(JobType, (value) => t(`posts.jobType.${value}`)),
    rental: buildOptions(RentalType, (value) => t(`posts.rentalType.${value}`)),
    item: buildOptions(ItemCategory, (value) => t(`posts.itemCategory.${value}`)),
  };
  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <ChipGroup<string | undefined>
          label={t(`posts.typeLabel.${category}`)}
          options={[{ value: undefined, label: t('postList.all') }, ...optionsByCategory[category]]}
          value={filters[filterName]}
          onChange={(value) => onChange({ [filterName]: value })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
