import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { getCityName } from '@/features/cities/cities';
import { DistrictField } from '@/features/posts/DistrictField';

import { useEditor } from '../editorContext';
import type { PostFormValues } from '../postFormValues';
import { FieldContainer } from './FieldContainer';
import { SectionHeading } from './SectionHeading';

export function LocationSection({ canChangeCity }: { canChangeCity: boolean }): ReactElement {
  const { t } = useTranslation();
  const { city } = useEditor();
  const { field, fieldState } = useController<PostFormValues, 'district'>({ name: 'district' });
  return (
    <FieldContainer name="district">
      <SectionHeading title={t('editor.locationHeading')} />
      <Field error={fieldState.error?.message}>
        <RowGroup>
          <Row
            icon={MapPin}
            label={t('editor.city')}
            value={getCityName(city)}
            onPress={canChangeCity ? () => router.push('/city-picker') : undefined}
          />
        </RowGroup>
      </Field>
      <DistrictField city={city} value={field.value} onChange={field.onChange} />
    </FieldContainer>
  );
}
