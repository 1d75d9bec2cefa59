import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { ReportReason } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { OfflineHint } from '@/components/OfflineHint';
import { buildOptions } from '@/components/options';
import { RadioGroup } from '@/components/RadioGroup';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';

import { type ReportFlow, type ReportFlowOptions, useReportFlow } from './useReportFlow';

/** Asks a guest to sign in by itself. Offers Block for a target that has an author. */
export function ReportSheet({ target, onClose, onBlocked }: ReportFlowOptions): ReactElement {
  const { t } = useTranslation();
  const flow = useReportFlow({ target, onClose, onBlocked });
  const footer = <ReportFooter flow={flow} />;

  if (flow.authorToBlock) {
    return (
      <Sheet
        title={t('moderation.block.title', { name: flow.authorToBlock.displayName })}
        footer={footer}
        onClose={onClose}
      >
        <RowGroup>
          <Row icon={EyeOff} label={t('moderation.block.hidesContent')} />
          <Row icon={Lock} label={t('moderation.block.isPrivate')} />
          <Row icon={Undo2} label={t('moderation.block.isReversible')} />
        </RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t(`moderation.report.${target.type}.title`)}
      description={t(`moderation.report.${target.type}.description`)}
      footer={footer}
      onClose={onClose}
    >
      <RadioGroup
        label={t('moderation.report.reasonLabel')}
        options={buildOptions(ReportReason, (reason) => t(`moderation.reason.${reason}`))}
        value={flow.reason}
        onChange={flow.setReason}
      />
      {target.type !== 'assistantReply' && (
        <RowGroup>
          <Row
            icon={UserRoundX}
            color="danger"
            label={t(`moderation.report.${target.type}.block`)}
            trailing={null}
            disabled={flow.isPending}
            onPress={() => flow.selectAuthorToBlock(target.author)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}

function ReportFooter({ flow }: { flow: ReportFlow }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {isOnline ? <ErrorBanner error={flow.error} /> : <OfflineHint />}
      {flow.authorToBlock ? (
        <>
          <Button
            label={t(`moderation.block.${flow.reason ? 'confirmWithReport' : 'confirm'}`)}
            variant="dangerFilled"
            disabled={!isOnline}
            isLoading={flow.isPending}
            onPress={() => void flow.submitStep()}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            disabled={flow.isPending}
            onPress={() => flow.selectAuthorToBlock(null)}
          />
        </>
      ) : (
        <Button
          label={t('moderation.report.send')}
          disabled={!isOnline || !flow.reason}
          isLoading={flow.isPending}
          onPress={() => void flow.submitStep()}
        />
      )}
    </>
  );
}
