import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import type { LanguagePair } from '../languages';
import { openLargeText } from '../large-text/openLargeText';
import { SpeakButton } from '../SpeakButton';

interface PhraseRowProps {
  phrase: Partial<Record<TranslationLanguage, string>>;
  pair: LanguagePair;
}

export function PhraseRow({ phrase, pair }: PhraseRowProps): ReactElement {
  const { t } = useTranslation();
  const utterance = { text: phrase[pair.to] ?? '', language: pair.to };
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('translate.enlarge')}
        onPress={() => openLargeText({ ...utterance, caption: phrase[pair.from] })}
        style={styles.texts}
      >
        <Text variant="subhead">{phrase[pair.from]}</Text>
        <Text color="accent">{utterance.text}</Text>
      </Touchable>
      <SpeakButton utterance={utterance} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2, paddingLeft: 14, paddingVertical: spacing.md },
});
