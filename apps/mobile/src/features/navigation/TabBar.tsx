import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { GlassSurface } from '@/components/GlassSurface';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useUnreadAnswerCount } from '@/features/answers/unreadAnswers';
import { NewPostSheet } from '@/features/home/NewPostSheet';
import { createThemedStyles, sizes, spacing, useTheme } from '@/theme';

const TAB_ICONS = { index: House, saved: Heart, 'my-posts': LayoutList, me: UserRound };

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding() - spacing.sm;
  const unreadAnswerCount = useUnreadAnswerCount();
  const [isNewPostSheetOpen, setIsNewPostSheetOpen] = useState(false);

  function renderTab(name: keyof typeof TAB_ICONS, unreadCount = 0): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'accent' : 'textSecondary';
    const label = t(`home.tabs.${name}`);
    return (
      <Touchable
        role="tab"
        aria-label={
          unreadCount > 0 ? t('home.tabWithUnread', { tab: label, count: unreadCount }) : label
        }
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View>
          <Icon icon={TAB_ICONS[name]} color={color} size={22} />
          <Badge count={unreadCount} style={styles.badge} />
        </View>
        <Text
          variant="tab"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[StyleSheet.absoluteFill, styles.fade]}
      />
      <GlassSurface style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          {renderTab('index')}
          {renderTab('saved')}
        </View>
        <IconButton
          variant="primary"
          icon={Plus}
          size={50}
          label={t('posts.create')}
          onPress={() => setIsNewPostSheetOpen(true)}
        />
        <View role="tablist" style={styles.tabs}>
          {renderTab('my-posts', unreadAnswerCount)}
          {renderTab('me')}
        </View>
      </GlassSurface>
      {isNewPostSheetOpen && <NewPostSheet onClose={() => setIsNewPostSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.tabBar / 2,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tabs: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: sizes.touchTarget,
  },
  badge: { position: 'absolute', top: -6, left: 14 },
}));
