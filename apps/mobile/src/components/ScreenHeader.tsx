import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  leadingButton?: 'back' | 'close';
  onLeadingPress?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  leadingButton = 'back',
  onLeadingPress = goBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingButton === 'back' ? ChevronLeft : X}
        label={t(`common.${leadingButton}`)}
        onPress={onLeadingPress}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: spacing.xs, pointerEvents: 'box-none' },
});
