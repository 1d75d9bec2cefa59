import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { type ColorName, radius, sizes, spacing, useTheme } from '@/theme';

import { MAX_RECORDING_MS } from './recording';
import type { Recorder } from './useRecorder';

const POLL_INTERVAL_MS = 100;
const WARNING_THRESHOLD_MS = MAX_RECORDING_MS - 10_000;
const SILENCE_DB = -50;
const BAR_COUNT = 40;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 30;

function getBarHeight(levelDb: number): number {
  const fraction = Math.min(1, 1 - levelDb / SILENCE_DB);
  return Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
}

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RecordingMeterProps {
  recorder: Recorder;
  color?: ColorName;
}

/** The recent input levels and the elapsed time. It polls, so that only it re-renders. */
export function RecordingMeter({ recorder, color = 'accent' }: RecordingMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The phone's auto-lock would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { readState } = recorder;
  const [durationMs, setDurationMs] = useState(0);
  const [levelsDb, setLevelsDb] = useState(() => Array<number>(BAR_COUNT).fill(SILENCE_DB));

  useEffect(() => {
    const timer = setInterval(() => {
      const { durationMillis, metering = SILENCE_DB } = readState();
      setDurationMs(durationMillis);
      setLevelsDb((previousLevels) => [...previousLevels.slice(1), metering]);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readState]);

  return (
    <View accessible role="timer" aria-label={t('voice.recording')} style={styles.meter}>
      <View style={styles.bars}>
        {levelsDb.map((levelDb, index) => (
          <View
            key={index}
            style={[styles.bar, { height: getBarHeight(levelDb), backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      <Text
        variant="caption"
        color={durationMs >= WARNING_THRESHOLD_MS ? 'danger' : 'textSecondary'}
        style={styles.duration}
      >
        {formatDuration(durationMs)} / {formatDuration(MAX_RECORDING_MS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
  },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    overflow: 'hidden',
  },
  bar: { width: 3, borderRadius: radius.full },
  duration: { fontVariant: ['tabular-nums'] },
});
