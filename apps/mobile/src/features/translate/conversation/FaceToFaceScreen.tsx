import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { getLanguage } from '@/i18n';
import { createThemedStyles, spacing } from '@/theme';

import { SpeakButton } from '../SpeakButton';
import { useConversationStore } from './conversationStore';
import { FaceToFacePane } from './FaceToFacePane';
import { MicrophoneDenied } from './MicrophoneDenied';
import { getUtterance, isTranslated } from './turns';
import { useTurnRecorder } from './useTurnRecorder';

/** For a phone that lies between two people. The UI language's side faces the phone's owner. */
export function FaceToFaceScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const latestTurn = useConversationStore(({ turns }) => turns.at(-1));
  const turnRecorder = useTurnRecorder();

  if (isMicrophoneDenied) {
    return (
      <Screen>
        <ScreenHeader leadingButton="close" />
        <MicrophoneDenied />
      </Screen>
    );
  }

  const isOwnerSideB = turnRecorder.pair.to.startsWith(getLanguage());
  const paneProps = { latestTurn, turnRecorder };
  return (
    <Screen>
      <View style={[styles.panes, { paddingBottom }]}>
        <View style={styles.rotated}>
          <FaceToFacePane side={isOwnerSideB ? 'a' : 'b'} {...paneProps} />
        </View>
        <View style={styles.divider}>
          <View style={styles.line} />
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
          {latestTurn && isTranslated(latestTurn) && (
            <SpeakButton variant="glass" utterance={getUtterance(latestTurn)} />
          )}
          <View style={styles.line} />
        </View>
        <FaceToFacePane isOwner side={isOwnerSideB ? 'b' : 'a'} {...paneProps} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, paddingTop: spacing.sm },
  rotated: { flex: 1, transform: [{ rotate: '180deg' }] },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
