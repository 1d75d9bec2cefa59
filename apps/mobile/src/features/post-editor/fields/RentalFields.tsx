import BedDouble from 'lucide-react-native/icons/bed-double';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RentalType } from '@/api/generated/endpoints.schemas';
import { buildOptions } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatBedrooms } from '@/features/posts/postLabels';
import { getServices } from '@/services/registry';

import type { PostFormValues } from '../postFormValues';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';

const MAX_BEDROOM_COUNT = 20;
const BEDROOM_COUNTS = [
  null,
  ...Array.from({ length: MAX_BEDROOM_COUNT + 1 }, (_, index) => index),
];

export function RentalFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        name="rentalType"
        variant="chips"
        label={t('posts.typeLabel.rental')}
        options={buildOptions(RentalType, (type) => t(`posts.rentalType.${type}`))}
      />
      <AmountField category="rental" unitFieldName="rentUnit" />
      <RowGroup>
        <BedroomsRow />
        <MoveInDateRow />
      </RowGroup>
    </>
  );
}

function BedroomsRow(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PostFormValues, 'bedrooms'>({ name: 'bedrooms' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function formatCount(count: number | null): string {
    return count === null ? t('editor.notStated') : formatBedrooms(count, t);
  }

  return (
    <>
      <Row
        icon={BedDouble}
        label={t('editor.bedrooms')}
        value={formatCount(field.value)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          label={t('editor.bedrooms')}
          options={BEDROOM_COUNTS.map((count) => ({ value: count, label: formatCount(count) }))}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function MoveInDateRow(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<PostFormValues, 'availableFrom'>({ name: 'availableFrom' });
  const { DatePicker } = getServices();
  const label = t('editor.moveInDate');
  return (
    <Row
      icon={Calendar}
      label={label}
      trailing={<DatePicker label={label} value={field.value} onChange={field.onChange} />}
    />
  );
}
