import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Condition, ItemCategory } from '@/api/generated/endpoints.schemas';
import { buildOptions } from '@/components/options';

import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';

export function ItemFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="itemCategory"
        variant="chips"
        label={t('posts.typeLabel.item')}
        options={buildOptions(ItemCategory, (category) => t(`posts.itemCategory.${category}`))}
      />
      <AmountField category="item" placeholder={t('editor.freeHint')} />
      <ChoiceField
        name="condition"
        variant="segments"
        label={t('editor.condition')}
        options={buildOptions(Condition, (condition) => t(`posts.condition.${condition}`))}
      />
    </>
  );
}
