import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { playImpactHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { getServices } from '@/services/registry';
import { spacing } from '@/theme';

import { buildContactActions, type ContactAction } from './contactActions';
import { StackedButton } from './StackedButton';

/** The window width per button at which an icon fits beside its label. */
const MIN_WIDTH_PER_BUTTON = 124;

interface ContactButtonsProps {
  post: Post;
  /** Small and secondary, for a screen whose main action is another. */
  isInline?: boolean;
}

export function ContactButtons({ post, isInline }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [failedAction, setFailedAction] = useState<ContactAction | null>(null);
  const actions = buildContactActions(post, t);
  const isStacked = width / actions.length < MIN_WIDTH_PER_BUTTON * fontScale;
  const ActionButton = isStacked ? StackedButton : Button;

  async function copyContact({ type, value }: ContactAction): Promise<void> {
    await setStringAsync(value);
    playImpactHaptic();
    showToast(t(`postDetail.contact.${type === 'wechat' ? 'wechatCopied' : 'copied'}`, { value }));
  }

  async function openContact(action: ContactAction): Promise<void> {
    setFailedAction(null);
    try {
      if (action.type === 'wechat') await copyContact(action);
      await getServices().system.openUrl(action.url);
    } catch {
      // Cancelling iOS's call prompt rejects too, so this shows an offer and not an error.
      setFailedAction(action);
    }
  }

  return (
    <View style={styles.container}>
      {failedAction && (
        <Banner
          icon={failedAction.icon}
          title={failedAction.value}
          message={t('postDetail.contact.notOpened')}
          action={{ label: t('common.copy'), onPress: () => void copyContact(failedAction) }}
        />
      )}
      <View role="group" aria-label={t('postDetail.contact.title')} style={styles.buttons}>
        {actions.map((action, index) => (
          <ActionButton
            key={action.type}
            variant={index === 0 && !isInline ? 'primary' : 'secondary'}
            size={isInline ? 'small' : 'regular'}
            icon={action.icon}
            label={t(`postDetail.contact.actions.${action.type}`)}
            accessibilityHint={t('postDetail.contact.copyHint')}
            onPress={() => openContact(action)}
            onLongPress={() => copyContact(action)}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
