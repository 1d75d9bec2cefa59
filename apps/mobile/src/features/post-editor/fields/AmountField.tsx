import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Category, PayUnit, RentUnit } from '@/api/generated/endpoints.schemas';
import { InlineSelect } from '@/components/InlineSelect';
import { buildOptions } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { getCurrencySymbol } from '@/i18n/amounts';
import { fonts, spacing } from '@/theme';

import { useEditor } from '../editorContext';
import type { PostFormValues } from '../postFormValues';
import { useListingType } from '../usePostKind';
import { FieldContainer } from './FieldContainer';

const UNITS_BY_FIELD_NAME = { payUnit: PayUnit, rentUnit: RentUnit };

type UnitFieldName = keyof typeof UNITS_BY_FIELD_NAME;

interface AmountFieldProps extends Pick<TextFieldProps, 'placeholder'> {
  category: Exclude<Category, 'help'>;
  unitFieldName?: UnitFieldName;
}

/** The pay, rent or price, in the city's currency. */
export function AmountField({
  category,
  unitFieldName,
  placeholder,
}: AmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const { city } = useEditor();
  const isRequest = useListingType() === 'request';
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PostFormValues, 'amount'>({ name: 'amount' });
  return (
    <FieldContainer name="amount">
      <TextField
        ref={ref}
        label={t(`${isRequest ? 'editor.requestedAmount' : 'posts.amountLabel'}.${category}`)}
        placeholder={placeholder}
        inputMode="decimal"
        autoComplete="off"
        leading={<Text color="textSecondary">{getCurrencySymbol(city.currency)}</Text>}
        trailing={unitFieldName && <UnitSelect name={unitFieldName} />}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        style={value !== '' && fonts.semibold}
      />
    </FieldContainer>
  );
}

function UnitSelect({ name }: { name: UnitFieldName }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PostFormValues, UnitFieldName>({ name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <InlineSelect
        label={t('editor.unit')}
        value={t(`posts.perUnit.${field.value}`)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.unitSelect}
      />
      {isSheetOpen && (
        <OptionSheet
          label={t('editor.unit')}
          options={buildOptions<PayUnit | RentUnit>(UNITS_BY_FIELD_NAME[name], (unit) =>
            t(`posts.perUnit.${unit}`)
          )}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unitSelect: { paddingRight: spacing.sm },
});
