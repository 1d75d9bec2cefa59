import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type Category,
  Employment,
  ListingType,
  PayUnit,
  RentUnit,
} from '@/api/generated/endpoints.schemas';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { buildOptions } from '@/components/options';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { DistrictField } from '@/features/posts/DistrictField';
import { getCurrencySymbol } from '@/i18n/amounts';
import { spacing } from '@/theme';

import type { FilterFormValues } from './filterForm';

type PricedCategory = Exclude<Category, 'help'>;

export function RegionFilters(): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { field } = useController<FilterFormValues, 'district'>({ name: 'district' });
  return (
    <>
      <RowGroup>
        <Row
          icon={MapPin}
          label={t('postList.filters.city')}
          value={getCityName(city)}
          onPress={() => router.push('/city-picker')}
        />
      </RowGroup>
      <DistrictField city={city} value={field.value} onChange={field.onChange} />
    </>
  );
}

export function ListingTypeFilter({ category }: { category: PricedCategory }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<FilterFormValues, 'listingType'>({ name: 'listingType' });
  const label = t('postList.filters.listingType');
  const options = [
    { value: null, label: t('postList.all') },
    ...buildOptions(ListingType, (listingType) => t(`posts.${listingType}.${category}`)),
  ];
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function JobFilters(): ReactElement {
  const { t } = useTranslation();
  const employment = useController<FilterFormValues, 'employment'>({ name: 'employment' }).field;
  const lodging = useController<FilterFormValues, 'includesLodging'>({
    name: 'includesLodging',
  }).field;
  const label = t('postList.filters.employment');
  const options = [
    { value: null, label: t('postList.all') },
    ...buildOptions(Employment, (value) => t(`posts.employment.${value}`)),
  ];
  return (
    <>
      <Field label={label}>
        <ChipGroup
          label={label}
          options={options}
          value={employment.value}
          onChange={employment.onChange}
        />
      </Field>
      <RowGroup>
        <SwitchRow
          label={t('posts.includesLodging')}
          value={lodging.value}
          onChange={lodging.onChange}
        />
      </RowGroup>
    </>
  );
}

export function PriceFilter({ category }: { category: PricedCategory }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<FilterFormValues, 'priceUnit'>({ name: 'priceUnit' });
  const unitOptions = buildOptions<PayUnit | RentUnit>(
    category === 'job' ? PayUnit : RentUnit,
    (unit) => t(`posts.perUnit.${unit}`)
  );
  return (
    <Field label={t(`posts.amountLabel.${category}`)}>
      <View style={styles.priceControls}>
        {category !== 'item' && (
          <SegmentedControl
            label={t('postList.filters.priceUnit')}
            options={unitOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
        <View style={styles.priceRange}>
          <PriceBoundField name="minPrice" />
          <PriceBoundField name="maxPrice" />
        </View>
      </View>
    </Field>
  );
}

function PriceBoundField({ name }: { name: 'minPrice' | 'maxPrice' }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useCity();
  const { field, fieldState } = useController<FilterFormValues, typeof name>({ name });
  return (
    <View style={styles.priceBound}>
      <TextField
        isLabelHidden
        label={t(`postList.filters.${name}`)}
        placeholder={t(`postList.filters.${name}`)}
        inputMode="decimal"
        leading={<Text color="textSecondary">{getCurrencySymbol(currency)}</Text>}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  priceControls: { gap: spacing.md },
  priceRange: { flexDirection: 'row', gap: spacing.md },
  priceBound: { flex: 1 },
});
