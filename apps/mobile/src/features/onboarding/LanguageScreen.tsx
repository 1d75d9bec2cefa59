import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UiLanguage } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { RadioIndicator } from '@/components/RadioGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { updatePreferences, usePreferencesStore } from '@/features/preferences/preferencesStore';
import { LANGUAGE_NAMES } from '@/i18n';
import { createThemedStyles, radius, spacing } from '@/theme';

import { OnboardingStep } from './OnboardingStep';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  return (
    <Screen hasGradient>
      <OnboardingStep
        illustration={<Logo />}
        title={t('onboarding.appName')}
        description={t('onboarding.tagline')}
        actions={
          <Button
            label={t('common.continue')}
            onPress={() => router.push('/onboarding/location')}
          />
        }
      >
        <View role="radiogroup" aria-label={t('onboarding.language')} style={styles.options}>
          {Object.values(UiLanguage).map((language) => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === selectedLanguage}
              accessibilityLanguage={language}
              style={[styles.option, language === selectedLanguage && styles.selectedOption]}
              onPress={() => updatePreferences({ language })}
            >
              <Text variant="headline">{LANGUAGE_NAMES[language]}</Text>
              <RadioIndicator isSelected={language === selectedLanguage} />
            </Touchable>
          ))}
        </View>
      </OnboardingStep>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 19,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
