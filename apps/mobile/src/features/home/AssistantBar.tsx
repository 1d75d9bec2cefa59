import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradientSurface } from '@/components/GradientSurface';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { sizes, spacing } from '@/theme';

interface AssistantBarProps {
  title: string;
  example: string;
  isCompact?: boolean;
  onOpen?: () => void;
}

/** Opens the assistant. Its microphone opens it with dictation running. */
export function AssistantBar({
  title,
  example,
  isCompact,
  onOpen,
}: AssistantBarProps): ReactElement {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();

  function openAssistant(params?: { input: 'voice' }): void {
    onOpen?.();
    router.push({ pathname: '/assistant', params });
  }

  return (
    <GradientSurface style={styles.bar}>
      <Touchable
        onPress={() => openAssistant()}
        style={[styles.prompt, isCompact && styles.compactPrompt]}
      >
        <Icon icon={Sparkles} color="accent" size={isCompact ? 22 : 26} />
        <View style={styles.texts}>
          <Text variant={isCompact ? 'subhead' : 'title'}>{title}</Text>
          <Text variant={isCompact ? 'caption' : 'label'} weight="regular" color="textSecondary">
            {example}
          </Text>
        </View>
      </Touchable>
      {!isMicrophoneDenied && (
        <IconButton
          variant="primary"
          icon={Mic}
          size={isCompact ? sizes.touchTarget : sizes.control}
          label={t('home.speakToAssistant')}
          onPress={() => openAssistant({ input: 'voice' })}
        />
      )}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: 20,
  },
  compactPrompt: { paddingVertical: spacing.md },
  texts: { flex: 1 },
});
