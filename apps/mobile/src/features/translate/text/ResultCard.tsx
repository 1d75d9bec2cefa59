import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import type { Utterance } from '@/features/voice/audioSession';
import { spacing } from '@/theme';

import { NATIVE_LABELS } from '../languages';
import { fitFontSize } from '../large-text/fitFontSize';
import { openLargeText } from '../large-text/openLargeText';
import { useSpeakControl } from '../SpeakButton';

// Below a longer result, the actions would be off screen.
const LONG_RESULT_LENGTH = 160;

export function ResultCard({ result }: { result: Utterance }): ReactElement {
  const { t } = useTranslation();
  const speakControl = useSpeakControl(result);

  async function copyResult(): Promise<void> {
    await setStringAsync(result.text);
    showToast(t('common.copied'));
  }

  return (
    <GradientSurface style={styles.card}>
      <Text variant="label" color="accent">
        {NATIVE_LABELS[result.language].name}
      </Text>
      <View style={[styles.body, result.text.length > LONG_RESULT_LENGTH && styles.actionsFirst]}>
        <Text
          selectable
          aria-live="polite"
          weight="medium"
          style={fitFontSize(result.text, { min: 17, max: 26 })}
        >
          {result.text}
        </Text>
        <View style={styles.actions}>
          <ResultAction {...speakControl} />
          <ResultAction icon={Copy} label={t('common.copy')} onPress={copyResult} />
          <ResultAction
            icon={Maximize2}
            label={t('translate.enlarge')}
            onPress={() => openLargeText(result)}
          />
        </View>
      </View>
    </GradientSurface>
  );
}

function ResultAction(props: ButtonProps): ReactElement {
  return <Button variant="secondary" size="small" style={styles.action} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  body: { gap: spacing.lg },
  actionsFirst: { flexDirection: 'column-reverse' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
