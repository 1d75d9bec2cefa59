import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import type { Option } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { PostFormValues } from '../postFormValues';
import { FieldContainer } from './FieldContainer';

interface ChoiceFieldProps {
  name: 'listingType' | 'jobType' | 'employment' | 'rentalType' | 'itemCategory' | 'condition';
  variant: 'chips' | 'segments';
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  options: Option<string>[];
}

export function ChoiceField({
  name,
  variant,
  label,
  isLabelHidden,
  options,
}: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController<PostFormValues, typeof name>({ name });
  const Control = variant === 'chips' ? ChipGroup : SegmentedControl;
  return (
    <FieldContainer name={name}>
      <Field label={isLabelHidden ? undefined : label} error={fieldState.error?.message}>
        <Control label={label} options={options} value={field.value} onChange={field.onChange} />
      </Field>
    </FieldContainer>
  );
}
