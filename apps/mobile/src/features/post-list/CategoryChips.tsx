import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Category } from '@/api/generated/endpoints.schemas';
import { ChipGroup } from '@/components/ChipGroup';
import { buildOptions } from '@/components/options';

import { ChipRow } from './ChipRow';

interface CategoryChipsProps {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryChips(props: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('postList.all') },
    ...buildOptions(Category, (category) => t(`posts.category.${category}`)),
  ];
  return (
    <ChipRow>
      <ChipGroup isSingleLine label={t('postList.section')} options={options} {...props} />
    </ChipRow>
  );
}
