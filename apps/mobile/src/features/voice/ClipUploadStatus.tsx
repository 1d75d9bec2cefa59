import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { useIsSlow } from '@/api/useIsSlow';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import type { ClipUpload } from './clipUpload';

interface ClipUploadStatusProps {
  upload: ClipUpload;
  pendingLabel: string;
  /** Shown when the model fails. Other errors have their own messages. */
  failedLabel: string;
}

export function ClipUploadStatus(props: ClipUploadStatusProps): ReactElement {
  // The key restarts useIsSlow's timer for each attempt.
  return <AttemptStatus key={props.upload.attemptNumber} {...props} />;
}

function AttemptStatus({ upload, pendingLabel, failedLabel }: ClipUploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const hasFailed = upload.error !== null;
  const isSlow = useIsSlow(!hasFailed);
  const progressLabel = isSlow ? t('voice.slow') : pendingLabel;
  const errorLabel = hasErrorCode(upload.error, 'translation_unavailable')
    ? failedLabel
    : getErrorMessage(upload.error);
  return (
    <View style={styles.row}>
      {hasFailed ? <Icon icon={CircleAlert} color="danger" /> : <Spinner />}
      <View style={styles.content}>
        <Text role={hasFailed ? 'alert' : 'status'} variant="label" style={styles.message}>
          {hasFailed ? errorLabel : progressLabel}
        </Text>
        {(hasFailed || isSlow) && (
          <Button variant="link" size="small" label={t('common.retry')} onPress={upload.retry} />
        )}
      </View>
      <IconButton variant="plain" icon={X} label={t('voice.discard')} onPress={upload.discard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10 },
  // Retry moves below the message when the row is narrow.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginLeft: 10,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 6 },
});
