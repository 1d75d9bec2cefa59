import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, useTheme } from '@/theme';

import { NATIVE_LABELS } from '../languages';
import { COLORS_BY_SIDE, getSidePair, type Side } from './turns';
import type { TurnRecorder } from './useTurnRecorder';

const BUTTON_SIZE = 80;

interface MicrophoneButtonProps {
  side: Side;
  turnRecorder: TurnRecorder;
}

/** Starts and finishes one side's turn. Its label is in that side's language. */
export function MicrophoneButton({ side, turnRecorder }: MicrophoneButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { recorder, pair, recordingSide, startTurn } = turnRecorder;
  const labels = NATIVE_LABELS[getSidePair(pair, side).from];
  const { button, soft } = COLORS_BY_SIDE[side];
  const isRecording = recordingSide === side;
  return (
    <Touchable
      disabled={!isRecording && (recordingSide !== null || !isOnline)}
      onPress={isRecording ? recorder.finish : () => startTurn(side)}
      style={styles.control}
    >
      <View style={[styles.ring, isRecording && { backgroundColor: colors[soft] }]}>
        <View style={[styles.circle, { backgroundColor: colors[button] }]}>
          <Icon
            icon={isRecording ? Square : Mic}
            isFilled={isRecording}
            color="onPrimary"
            size={30}
          />
        </View>
      </View>
      <Text variant="label" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
        {isRecording ? labels.finish : labels.speak}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 2 },
  ring: { padding: 7, borderRadius: radius.full },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.full,
  },
});
