import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { openTranslation } from '@/features/translate/openTranslation';
import { spacing } from '@/theme';

/** The description and the link that translates it. */
export function PostBody({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {post.body !== '' && <Text selectable>{post.body}</Text>}
      <Button
        variant="link"
        size="small"
        icon={Languages}
        label={t('postDetail.translate')}
        onPress={() => openTranslation(`${post.title}\n${post.body}`.trim())}
        style={styles.translateButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  translateButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
