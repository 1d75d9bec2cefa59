import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Category } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openNewPostEditor } from '@/features/post-editor/openEditor';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { spacing } from '@/theme';

import { AssistantBar } from './AssistantBar';

export function NewPostSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function selectCategory(category: Category): void {
    onClose();
    void openNewPostEditor(category);
  }

  return (
    <Sheet title={t('home.newPost.title')} onClose={onClose}>
      <AssistantBar
        isCompact
        title={t('home.newPost.assistant')}
        example={t('home.newPost.assistantExample')}
        onOpen={onClose}
      />
      <View style={styles.grid}>
        {Object.values(Category).map((category) => (
          <Touchable key={category} onPress={() => selectCategory(category)} style={styles.cell}>
            <Card style={styles.card}>
              <IconTile icon={CATEGORY_ICONS[category]} tone={CATEGORY_TONES[category]} />
              <View>
                <Text variant="headline">{t(`home.newPost.label.${category}`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`home.newPost.description.${category}`)}
                </Text>
              </View>
            </Card>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: '45%' },
  card: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
