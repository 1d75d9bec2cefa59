import { Redirect } from 'expo-router';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import type { Utterance } from '@/features/voice/audioSession';
import { spacing } from '@/theme';

import { useSpeakControl } from '../SpeakButton';
import { fitFontSize } from './fitFontSize';
import { useLargeTextStore } from './openLargeText';

/** One text, large enough to show across a counter. */
export function LargeTextScreen(): ReactElement {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const largeText = useLargeTextStore((state) => state.largeText);
  const [isRotated, setIsRotated] = useState(false);
  if (!largeText) return <Redirect href="/translate" />;

  return (
    <Screen>
      <ScreenHeader leadingButton="close">
        <IconButton
          icon={RotateCwSquare}
          label={t('translate.rotate')}
          onPress={() => setIsRotated(!isRotated)}
        />
      </ScreenHeader>
      <View style={[styles.body, isRotated && styles.rotated]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <Text
            variant="display"
            maxFontSizeMultiplier={1.3}
            style={fitFontSize(largeText.text, { min: 28, max: windowWidth / 9 })}
          >
            {largeText.text}
          </Text>
          {Boolean(largeText.caption) && (
            <Text variant="title" weight="regular" color="textSecondary">
              {largeText.caption}
            </Text>
          )}
        </ScrollView>
      </View>
      <SpeakBar utterance={largeText} />
    </Screen>
  );
}

function SpeakBar({ utterance }: { utterance: Utterance }): ReactElement {
  const marginBottom = useBottomPadding();
  return <Button {...useSpeakControl(utterance)} style={[styles.speakButton, { marginBottom }]} />;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  rotated: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  speakButton: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
