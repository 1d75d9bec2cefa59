import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { Pill } from '@/components/Pill';
import { useIsNarrow } from '@/components/useIsNarrow';
import { spacing } from '@/theme';

import { type LanguagePair, NATIVE_LABELS, replaceLanguage, swapPair } from './languages';

interface LanguageBarProps {
  languages: TranslationLanguage[];
  pair: LanguagePair;
  onChange: (pair: LanguagePair) => void;
  /** Replaces the swap button's call of `onChange`. */
  onSwap?: () => void;
  disabled?: boolean;
}

export function LanguageBar({
  languages,
  pair,
  onChange,
  onSwap = () => onChange(swapPair(pair)),
  disabled,
}: LanguageBarProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [openEnd, setOpenEnd] = useState<keyof LanguagePair | null>(null);

  function getOptionLabel(language: TranslationLanguage): string {
    const name = t(`translate.languages.${language}`);
    const nativeName = NATIVE_LABELS[language].name;
    return name.includes(nativeName) ? name : `${name} · ${nativeName}`;
  }

  function renderPill(end: keyof LanguagePair): ReactElement {
    const { name } = NATIVE_LABELS[pair[end]];
    return (
      <Pill
        label={name}
        hasChevron={!isNarrow}
        aria-label={t(`translate.${end}.current`, { language: name })}
        disabled={disabled}
        onPress={() => setOpenEnd(end)}
        style={{ flexGrow: 1, flexBasis: isNarrow ? 'auto' : 0 }}
      />
    );
  }

  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      {renderPill('from')}
      <IconButton
        icon={ArrowLeftRight}
        label={t('translate.swap')}
        disabled={disabled}
        onPress={onSwap}
      />
      {renderPill('to')}
      {openEnd && (
        <OptionSheet
          label={t(`translate.${openEnd}.title`)}
          options={languages.map((value) => ({ value, label: getOptionLabel(value) }))}
          value={pair[openEnd]}
          onChange={(language) => onChange(replaceLanguage(pair, openEnd, language))}
          onClose={() => setOpenEnd(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  narrowBar: { gap: spacing.xs },
});
