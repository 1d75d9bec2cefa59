import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/theme';

import { grantModelConsent, revokeModelConsent, useIsConsentRequested } from './consentStore';

const DISCLOSURES = [
  { feature: 'translation', icon: Languages, tone: 'translate' },
  { feature: 'dictation', icon: Mic, tone: 'success' },
  { feature: 'assistant', icon: Sparkles, tone: 'accent' },
] as const;

/** Shows the disclosure while `requireModelConsent` waits for an answer. */
export function ConsentSheetHost(): ReactElement | null {
  const { t } = useTranslation();
  const isRequested = useIsConsentRequested();
  useEffect(() => {
    if (isRequested) Keyboard.dismiss();
  }, [isRequested]);

  if (!isRequested) return null;
  const footer = (
    <>
      <Button label={t('consent.accept')} onPress={grantModelConsent} />
      <Button label={t('consent.decline')} variant="secondary" onPress={revokeModelConsent} />
    </>
  );
  return (
    <Sheet
      title={t('consent.title')}
      description={t('consent.description')}
      footer={footer}
      onClose={revokeModelConsent}
    >
      {DISCLOSURES.map(({ feature, icon, tone }) => (
        <View key={feature} style={styles.disclosure}>
          <IconTile icon={icon} tone={tone} size={sizes.touchTarget} />
          <View style={styles.texts}>
            <Text variant="subhead">{t(`consent.${feature}.title`)}</Text>
            <Text variant="label" weight="regular" color="textSecondary">
              {t(`consent.${feature}.description`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('consent.retention')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclosure: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  texts: { flex: 1 },
});
