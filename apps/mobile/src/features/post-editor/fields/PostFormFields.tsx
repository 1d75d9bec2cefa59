import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingType } from '@/api/generated/endpoints.schemas';
import { buildOptions } from '@/components/options';

import { useEditor } from '../editorContext';
import { PhotoField } from '../photos/PhotoField';
import { ChoiceField } from './ChoiceField';
import { ContactSection } from './ContactSection';
import { ItemFields } from './ItemFields';
import { JobFields } from './JobFields';
import { LocationSection } from './LocationSection';
import { RentalFields } from './RentalFields';
import { TextFields } from './TextFields';

export function PostFormFields({ canChangeCity }: { canChangeCity: boolean }): ReactElement {
  const { t } = useTranslation();
  const { category } = useEditor();
  const startsWithPhotos = category === 'rental' || category === 'item';
  return (
    <>
      {category !== 'help' && (
        <ChoiceField
          name="listingType"
          variant="segments"
          isLabelHidden
          label={t('editor.listingType')}
          options={buildOptions(ListingType, (type) => t(`posts.${type}.${category}`))}
        />
      )}
      {startsWithPhotos && <PhotoField />}
      <TextFields>
        {category === 'job' && <JobFields />}
        {category === 'rental' && <RentalFields />}
        {category === 'item' && <ItemFields />}
      </TextFields>
      {!startsWithPhotos && <PhotoField />}
      <LocationSection canChangeCity={canChangeCity} />
      <ContactSection />
    </>
  );
}
