import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import { BottomBar } from '@/components/BottomBar';
import { goBack } from '@/components/navigation';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { OwnerActions } from './OwnerActions';
import { formatRemovalNotice } from './postStatus';

interface OwnerActionBarProps {
  post: PostLifecycle;
  /** Renders a plain row, for a screen whose bottom edge holds something else. */
  isInline?: boolean;
}

/** The owner's actions on a post's detail screen. Deleting the post leaves that screen. */
export function OwnerActionBar({ post, isInline }: OwnerActionBarProps): ReactElement {
  const { t } = useTranslation();
  const Container = isInline ? View : BottomBar;
  return (
    <Container style={styles.container}>
      {post.status === 'removed' && (
        <Text variant="label" color="danger" align="center">
          {formatRemovalNotice(post, t)}
        </Text>
      )}
      {!isInline && <OfflineHint />}
      <OwnerActions post={post} isProminent={!isInline} onDeleted={goBack} />
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
