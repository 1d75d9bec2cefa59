import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { spacing } from '@/theme';

import { buildContactActions } from './contactActions';
import { CopyContactBanner } from './CopyContactBanner';
import { StackedButton } from './StackedButton';
import { copyContact, useContactOpener } from './useContactOpener';

/** The window width per button at which an icon fits beside its label. */
const MIN_WIDTH_FOR_SIDE_ICON = 124;
/** The window width per button at which the longest stacked label fits an equal share. */
const MIN_WIDTH_FOR_EQUAL_SHARE = 77;

interface ContactButtonsProps {
  post: Post;
  /** Small and secondary, for a screen whose main action is another. */
  isInline?: boolean;
}

export function ContactButtons({ post, isInline }: ContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { openContact, failedAction } = useContactOpener();
  const actions = buildContactActions(post, t);
  const widthPerButton = width / fontScale / actions.length;
  const isStacked = widthPerButton < MIN_WIDTH_FOR_SIDE_ICON;
  const hasEqualShares = isStacked && widthPerButton >= MIN_WIDTH_FOR_EQUAL_SHARE;
  const ActionButton = isStacked ? StackedButton : Button;

  return (
    <View style={styles.container}>
      {failedAction && <CopyContactBanner action={failedAction} />}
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
            style={[styles.button, hasEqualShares && styles.equalShare]}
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
  equalShare: { flexBasis: 0 },
});
