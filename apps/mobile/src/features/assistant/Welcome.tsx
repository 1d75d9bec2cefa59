import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Card } from '@/components/Card';
import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDistrictLabel } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { spacing, type Tone } from '@/theme';

function useSuggestions(): { text: string; icon: LucideIcon; tone: Tone }[] {
  const { t } = useTranslation();
  const city = useCity();
  const [district] = city.districts;
  const jobText = district
    ? t('assistant.suggestions.jobInDistrict', {
        district: getDistrictLabel(city.id, district.name),
      })
    : t('assistant.suggestions.job');
  return [
    { text: jobText, icon: CATEGORY_ICONS.job, tone: CATEGORY_TONES.job },
    {
      text: t('assistant.suggestions.rental'),
      icon: CATEGORY_ICONS.rental,
      tone: CATEGORY_TONES.rental,
    },
    { text: t('assistant.suggestions.item'), icon: CATEGORY_ICONS.item, tone: CATEGORY_TONES.item },
    { text: t('assistant.suggestions.ownPosts'), icon: LayoutList, tone: 'help' },
  ];
}

export function Welcome({
  onSelectSuggestion,
}: {
  onSelectSuggestion: (text: string) => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const suggestions = useSuggestions();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.introduction}>
        <GradientSurface style={styles.iconSurface}>
          <Icon icon={Sparkles} color="accent" size={28} />
        </GradientSurface>
        <Text role="heading" variant="display">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="textSecondary">{t('assistant.welcome.description')}</Text>
      </View>
      {suggestions.map(({ text, icon, tone }) => (
        <Touchable key={text} disabled={!isOnline} onPress={() => onSelectSuggestion(text)}>
          <Card style={styles.suggestion}>
            <IconTile icon={icon} tone={tone} size={36} />
            <Text style={styles.suggestionText}>{text}</Text>
            <Icon icon={ArrowUpRight} color="textSecondary" size={18} />
          </Card>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  introduction: { gap: spacing.md, paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  iconSurface: { alignSelf: 'flex-start', padding: spacing.lg },
  suggestion: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  suggestionText: { flex: 1 },
});
