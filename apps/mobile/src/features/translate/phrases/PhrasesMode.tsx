import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { UiLanguage } from '@/api/generated/endpoints.schemas';
import { ChipGroup } from '@/components/ChipGroup';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { spacing } from '@/theme';

import { LanguageBar } from '../LanguageBar';
import { setLanguagePair, useLanguagePair } from '../useLanguagePair';
import { PhraseRow } from './PhraseRow';
import phrasesByTopic from './phrases.json';

const TOPICS = ['clinic', 'pharmacy', 'bank', 'travel', 'renting', 'work'] as const;
const PHRASE_LANGUAGES = Object.values(UiLanguage);

export function PhrasesMode(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const pair = useLanguagePair(PHRASE_LANGUAGES);
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>('clinic');
  return (
    <>
      <LanguageBar languages={PHRASE_LANGUAGES} pair={pair} onChange={setLanguagePair} />
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.topics}
        >
          <ChipGroup
            isSingleLine
            label={t('translate.phrases.topic')}
            options={TOPICS.map((value) => ({
              value,
              label: t(`translate.phrases.topics.${value}`),
            }))}
            value={topic}
            onChange={setTopic}
          />
        </ScrollView>
      </View>
      <ScrollView key={topic} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <RowGroup>
          {phrasesByTopic[topic].map((phrase) => (
            <PhraseRow key={phrase.en} phrase={phrase} pair={pair} />
          ))}
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">
          {t('translate.phrases.note')}
        </Text>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  topics: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
