import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { City } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { getDistrictLabel } from '@/features/cities/cities';

const COLLAPSED_DISTRICT_COUNT = 7;

interface DistrictFieldProps {
  city: City;
  value: string | null;
  onChange: (districtName: string | null) => void;
  error?: string;
}

/** The city's districts as chips. A city without districts shows nothing. */
export function DistrictField({
  city,
  value,
  onChange,
  error,
}: DistrictFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (city.districts.length === 0) return null;

  const options = city.districts
    .filter(({ name }, index) => isExpanded || index < COLLAPSED_DISTRICT_COUNT || name === value)
    .map(({ name }) => ({ value: name, label: getDistrictLabel(city.id, name) }));
  return (
    <Field label={t('postList.filters.district')} error={error}>
      <View>
        <ChipGroup<string | null>
          label={t('postList.filters.district')}
          options={[{ value: null, label: t('postList.filters.anyDistrict') }, ...options]}
          value={options.some((option) => option.value === value) ? value : null}
          onChange={onChange}
        />
        {options.length < city.districts.length && (
          <Button
            variant="link"
            size="small"
            icon={ChevronDown}
            label={t('postList.filters.allDistricts', { count: city.districts.length })}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignSelf: 'flex-start' },
});
