import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useRef } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { ContactFields } from '@/features/contacts/ContactFields';
import {
  getDefaultContacts,
  hasTypedContact,
  toContactValues,
} from '@/features/contacts/contactsSchema';

import { useEditor } from '../editorContext';
import type { PostFormValues } from '../postFormValues';
import { FieldContainer } from './FieldContainer';
import { SectionHeading } from './SectionHeading';

export function ContactSection(): ReactElement {
  const { t } = useTranslation();
  const { getContainerRef } = useEditor();
  useDefaultContacts();
  return (
    <FieldContainer name="contacts">
      <SectionHeading title={t('editor.contactHeading')} />
      <ContactNotice />
      <ContactFields getContainerRef={getContainerRef} />
    </FieldContainer>
  );
}

/** Fills in the account's default contacts once, when they load, if the form has no contact. */
function useDefaultContacts(): void {
  const { countryCode } = useEditor().city;
  const { getValues, resetField } = useFormContext<PostFormValues>();
  const { data: account } = useAccountQuery();
  const isAppliedRef = useRef(false);

  useEffect(() => {
    if (!account || isAppliedRef.current) return;
    isAppliedRef.current = true;
    const defaultValue = toContactValues(getDefaultContacts(account), countryCode);
    if (hasTypedContact(defaultValue) && !hasTypedContact(getValues('contacts'))) {
      resetField('contacts', { defaultValue });
    }
  }, [account, countryCode, getValues, resetField]);
}

function ContactNotice(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PostFormValues>();
  const { isSubmitted } = useFormState({ control });
  const hasContact = useWatch({ control, name: 'contacts', compute: hasTypedContact });
  if (isSubmitted && !hasContact) {
    return <Banner tone="danger" icon={CircleAlert} message={t('errors.contact_required')} />;
  }
  return (
    <Text variant="label" weight="regular" color="textSecondary">
      {t('editor.contactHint')}
    </Text>
  );
}
