import { usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { Category } from '@/api/generated/endpoints.schemas';
import { Field } from '@/components/Field';
import { SearchField } from '@/components/SearchField';
import { MAX_QUERY_LENGTH } from '@/features/posts/postFilters';
import { appendTranscript } from '@/features/voice/appendTranscript';
import { DictationButton } from '@/features/voice/DictationButton';
import { DictationStrip } from '@/features/voice/DictationStrip';
import { useDictation } from '@/features/voice/useDictation';
import { countCharacters } from '@/i18n/text';
import { spacing } from '@/theme';

import { RecentSearches } from './RecentSearches';
import { recordRecentSearch } from './recentSearchesStore';

const SEARCH_DELAY_MS = 350;

interface KeywordSearchProps {
  query: string;
  category: Category | undefined;
  autoFocus: boolean;
  onSearch: (query: string) => void;
  /** Controls beside the field. */
  children: ReactNode;
}

/**
 * Holds the typed text itself, so that a keystroke does not re-render the list. A query becomes a
 * recent search when it is submitted, dictated, or followed by opening a post.
 */
export function KeywordSearch({
  query,
  category,
  autoFocus,
  onSearch,
  children,
}: KeywordSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(query);
  const [hasBeenFocused, setHasBeenFocused] = useState(autoFocus);
  const [previousQuery, setPreviousQuery] = useState(query);
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query === '') setText('');
  }

  const isPostOpen = usePathname().startsWith('/posts/');
  useEffect(() => {
    if (isPostOpen) recordRecentSearch(query, category);
  }, [isPostOpen, query, category]);

  const scheduleSearch = useDebouncedCallback((newText: string) => {
    if (!isTooLong(newText)) onSearch(newText);
  }, SEARCH_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText);
  }

  function submitText(newText: string): void {
    changeText(newText);
    if (isTooLong(newText)) return;
    scheduleSearch.flush();
    recordRecentSearch(newText.trim(), category);
    Keyboard.dismiss();
  }

  const dictation = useDictation({
    onTranscript: (transcript) => submitText(appendTranscript(text, transcript)),
  });
  const error = isTooLong(text) ? t('postList.queryTooLong', { count: MAX_QUERY_LENGTH }) : '';

  return (
    <>
      <View style={styles.container}>
        <Field error={error}>
          <View style={styles.row}>
            <View style={styles.field}>
              <SearchField
                value={text}
                placeholder={t(`postList.searchPlaceholder.${category ?? 'all'}`)}
                autoFocus={autoFocus}
                emptyAccessory={<DictationButton dictation={dictation} />}
                onFocus={() => setHasBeenFocused(true)}
                onChangeText={changeText}
                onSubmitEditing={() => submitText(text)}
              />
            </View>
            {children}
          </View>
        </Field>
        <DictationStrip dictation={dictation} />
      </View>
      {hasBeenFocused && text === '' && (
        <RecentSearches category={category} onSelect={submitText} />
      )}
    </>
  );
}

function isTooLong(text: string): boolean {
  return countCharacters(text.trim()) > MAX_QUERY_LENGTH;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
});
