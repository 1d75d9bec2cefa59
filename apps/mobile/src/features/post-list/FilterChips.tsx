import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemCategory, JobType, RentalType } from '@/api/generated/endpoints.schemas';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { buildOptions } from '@/components/options';
import { useCity } from '@/features/cities/useCity';
import type { PostFilters } from '@/features/posts/postFilters';
import { formatPriceRange } from '@/features/posts/searchLabels';

import { ChipRow } from './ChipRow';

const FILTER_NAME_BY_CATEGORY = {
  job: 'jobType',
  rental: 'rentalType',
  item: 'itemCategory',
} as const;

interface FilterChipsProps {
  filters: PostFilters;
  onChange: (changes: PostFilters) => void;
  onPricePress: () => void;
}

/** The row of job types, rental types or item categories, and the price range. */
export function FilterChips({
  filters,
  onChange,
  onPricePress,
}: FilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useCity();
  const { category } = filters;
  if (!category || category === 'help') return null;

  const filterName = FILTER_NAME_BY_CATEGORY[category];
  const optionsByCategory = {
    job: buildOptions(JobType, (value) => t(`posts.jobType.${value}`)),
    rental: buildOptions(RentalType, (value) => t(`posts.rentalType.${value}`)),
    item: buildOptions(ItemCategory, (value) => t(`posts.itemCategory.${value}`)),
  };
  const priceRange = formatPriceRange(filters, currency, t);
  const options = [{ value: undefined, label: t('postList.all') }, ...optionsByCategory[category]];
  const typeIndex = options.findIndex(({ value }) => value === filters[filterName]);
  // A saved search can select a chip that is beyond the screen's edge.
  const visibleChipIndex = typeIndex === 0 && priceRange ? options.length : typeIndex;
  return (
    <ChipRow key={category} scrollFraction={visibleChipIndex / options.length}>
      <ChipGroup<string | undefined>
        isSingleLine
        label={t(`posts.typeLabel.${category}`)}
        options={options}
        value={filters[filterName]}
        onChange={(value) => onChange({ [filterName]: value })}
      />
      <Chip
        icon={Banknote}
        label={priceRange ?? t(`posts.amountLabel.${category === 'job' ? 'job' : 'item'}`)}
        isSelected={priceRange !== undefined}
        onPress={onPricePress}
      />
    </ChipRow>
  );
}
