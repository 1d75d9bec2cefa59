import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientSurface } from '@/components/GradientSurface';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { getServices } from '@/services/registry';
import { spacing } from '@/theme';

import { ClipUploadStatus } from './ClipUploadStatus';
import { RecordingMeter } from './RecordingMeter';
import type { Dictation } from './useDictation';

interface DictationProps {
  dictation: Dictation;
}

/** Renders nothing unless `dictation.isActive`. */
export function DictationStrip({ dictation }: DictationProps): ReactElement | null {
  if (!dictation.isActive) return null;
  return (
    <GradientSurface style={styles.strip}>
      <StripContent dictation={dictation} />
    </GradientSurface>
  );
}

function StripContent({ dictation: { recorder, upload, cancel } }: DictationProps): ReactElement {
  const { t } = useTranslation();
  if (upload) {
    return (
      <ClipUploadStatus
        upload={upload}
        pendingLabel={t('voice.transcribing')}
        failedLabel={t('voice.transcriptionFailed')}
      />
    );
  }
  if (recorder.status !== 'recording') return <DeniedNotice onClose={cancel} />;
  return (
    <View style={styles.row}>
      <IconButton variant="plain" icon={X} label={t('voice.discard')} onPress={cancel} />
      <View style={styles.meter}>
        <RecordingMeter recorder={recorder} />
      </View>
      <IconButton
        variant="primary"
        icon={Check}
        label={t('voice.finish')}
        onPress={recorder.finish}
      />
    </View>
  );
}

function DeniedNotice({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View role="alert" style={styles.notice}>
        <Text variant="label" weight="semibold">
          {t('voice.denied.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('voice.denied.description')}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('common.openSettings')}
          onPress={() => getServices().system.openSettings()}
        />
      </View>
      <IconButton variant="plain" icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  meter: { flex: 1 },
  notice: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.sm, paddingLeft: 10 },
});
