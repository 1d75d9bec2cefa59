import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Employment, JobType } from '@/api/generated/endpoints.schemas';
import { buildOptions } from '@/components/options';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';

import type { PostFormValues } from '../postFormValues';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';

export function JobFields(): ReactElement {
  const { t } = useTranslation();
  const { field: lodging } = useController<PostFormValues, 'includesLodging'>({
    name: 'includesLodging',
  });
  return (
    <>
      <ChoiceField
        name="jobType"
        variant="chips"
        label={t('posts.typeLabel.job')}
        options={buildOptions(JobType, (type) => t(`posts.jobType.${type}`))}
      />
      <AmountField category="job" unitFieldName="payUnit" placeholder={t('posts.negotiable')} />
      <ChoiceField
        name="employment"
        variant="segments"
        label={t('editor.employment')}
        options={buildOptions(Employment, (employment) => t(`posts.employment.${employment}`))}
      />
      <RowGroup>
        <SwitchRow
          icon={House}
          label={t('posts.includesLodging')}
          value={lodging.value}
          onChange={lodging.onChange}
        />
      </RowGroup>
    </>
  );
}
