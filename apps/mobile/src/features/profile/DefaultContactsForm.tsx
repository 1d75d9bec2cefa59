import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import * as z from 'zod';

import { useIsOnline } from '@/api/connectivity';
import type { Account } from '@/api/generated/endpoints.schemas';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic } from '@/components/haptics';
import { goBack } from '@/components/navigation';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useCity } from '@/features/cities/useCity';
import { ContactFields } from '@/features/contacts/ContactFields';
import {
  contactsSchema,
  getDefaultContacts,
  toContactValues,
} from '@/features/contacts/contactsSchema';
import { spacing } from '@/theme';

import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useUpdateAccountMutation } from './useUpdateAccountMutation';

const formSchema = z.object({ contacts: contactsSchema });

export function DefaultContactsForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const bottomPadding = useBottomPadding();
  const [barHeight, setBarHeight] = useState(0);
  const { countryCode } = useCity();
  const { mutate, error, isPending, isSuccess } = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { contacts: toContactValues(getDefaultContacts(account), countryCode) },
  });

  const submitForm = form.handleSubmit(({ contacts }) => {
    const changes = {
      defaultPhone: contacts.phone,
      defaultWhatsapp: contacts.whatsapp,
      defaultWechat: contacts.wechat,
      defaultEmail: contacts.email,
    };
    mutate(changes, { onSuccess: () => showToast(t('profile.contacts.saved')) });
  }, playErrorHaptic);

  // An effect runs after the render that releases UnsavedChangesGuard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Text color="textSecondary">{t('profile.contacts.description')}</Text>
        <ContactFields />
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
        <BottomBar onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          {isOnline ? <ErrorBanner error={error} onRetry={submitForm} /> : <OfflineHint />}
          <Button
            label={t('common.save')}
            isLoading={isPending}
            disabled={!isOnline}
            onPress={submitForm}
          />
        </BottomBar>
      </KeyboardStickyView>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSuccess} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
