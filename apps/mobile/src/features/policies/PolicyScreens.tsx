import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { getLanguage } from '@/i18n';
import { spacing } from '@/theme';

import { getPolicy, type PolicyName } from './policies';
import { PolicySectionCard } from './PolicySectionCard';
import { SupportRow } from './SupportRow';

export function SafetyTipsScreen(): ReactElement {
  return <PolicyScreen name="safety" />;
}

export function CommunityRulesScreen(): ReactElement {
  return <PolicyScreen name="rules" />;
}

export function PrivacyNoticeScreen(): ReactElement {
  return <PolicyScreen name="privacy" />;
}

function PolicyScreen({ name }: { name: PolicyName }): ReactElement {
  useTranslation();
  const language = getLanguage();
  const paddingBottom = useBottomPadding();
  const policy = getPolicy(name);
  return (
    <Screen hasGradient>
      <ScreenHeader title={policy.title[language]} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Text style={styles.summary}>{policy.summary[language]}</Text>
        {Object.entries(policy.sections).map(([topic, section]) => (
          <PolicySectionCard key={topic} topic={topic} section={section} language={language} />
        ))}
        <RowGroup>
          <SupportRow />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  summary: { margin: spacing.xs },
});
