import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getLanguage } from '@/i18n';
import { formatTimestamp } from '@/i18n/dates';
import { spacing } from '@/theme';

import type { SavedConversation } from '../conversation/savedConversationStore';
import { NATIVE_LABELS } from '../languages';

export function SavedConversationCard({ id, turns }: SavedConversation): ReactElement | null {
  const { t } = useTranslation();
  const [firstTurn] = turns;
  if (!firstTurn) return null;
  const { sourceLang, targetLang, sourceText, translatedText, createdAt } = firstTurn;
  return (
    <Touchable role="link" onPress={() => router.push(`/translate/saved/${id}`)}>
      <Card style={styles.card}>
        <IconTile icon={MessagesSquare} tone="translate" />
        <View style={styles.texts}>
          <Text variant="subhead" numberOfLines={2}>
            {targetLang.startsWith(getLanguage()) ? translatedText : sourceText}
          </Text>
          <Text variant="caption" color="textSecondary">
            {NATIVE_LABELS[sourceLang].name} / {NATIVE_LABELS[targetLang].name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTimestamp(createdAt)} · {t('translate.saved.turnCount', { count: turns.length })}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
