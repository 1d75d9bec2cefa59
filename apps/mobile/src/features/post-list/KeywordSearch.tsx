import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Field } from '@/components/Field';
import { SearchField } from '@/components/SearchField';
import { MAX_QUERY_LENGTH } from '@/features/posts/postFilters';
import { appendTranscript } from '@/features/voice/appendTranscript';
import { DictationButton } from '@/features/voice/DictationButton';
import { DictationStrip } from '@/features/voice/DictationStrip';
import { useDictation } from '@/features/voice/useDictation';
import { countCharacters } from '@/i18n/text';
import { spacing } from '@/theme';

const SEARCH_DELAY_MS = 350;

interface KeywordSearchProps {
  query: string;
  placeholder: string;
  autoFocus: boolean;
  onSearch: (query: string) => void;
  /** Controls beside the field. */
  children: ReactNode;
}

/** Holds the typed text itself, so that a keystroke does not re-render the list. */
export function KeywordSearch({
  query,
  placeholder,
  autoFocus,
  onSearch,
  children,
}: KeywordSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query === '') setText('');
  }

  const isTooLong = countCharacters(text.trim()) > MAX_QUERY_LENGTH;
  const scheduleSearch = useDebouncedCallback(() => {
    if (!isTooLong) onSearch(text.trim());
  }, SEARCH_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch();
  }

  const dictation = useDictation({
    onTranscript: (transcript) => changeText(appendTranscript(text, transcript)),
  });

  return (
    <View style={styles.container}>
      <Field
        error={isTooLong ? t('postList.queryTooLong', { count: MAX_QUERY_LENGTH }) : undefined}
      >
        <View style={styles.row}>
          <View style={styles.field}>
            <SearchField
              value={text}
              placeholder={placeholder}
              autoFocus={autoFocus}
              emptyAccessory={<DictationButton dictation={dictation} />}
              onChangeText={changeText}
              onSubmitEditing={() => scheduleSearch.flush()}
            />
          </View>
          {children}
        </View>
      </Field>
      <DictationStrip dictation={dictation} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
