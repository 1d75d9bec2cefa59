import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import type { ReportReason } from '@/api/generated/endpoints.schemas';
import { showToast } from '@/components/toast';
import { requireSignIn } from '@/features/auth/signInGate';

import { addBlock } from './blocks';
import { type Author, type ReportTarget, sendReport } from './reports';

export interface ReportFlowOptions {
  target: ReportTarget;
  onClose: () => void;
  onBlocked?: () => void;
}

export interface ReportFlow {
  reason: ReportReason | null;
  setReason: (reason: ReportReason) => void;
  /** Not null during the step that confirms a block. */
  authorToBlock: Author | null;
  selectAuthorToBlock: (author: Author | null) => void;
  submitStep: () => Promise<void>;
  isPending: boolean;
  error: unknown;
}

export function useReportFlow({ target, onClose, onBlocked }: ReportFlowOptions): ReportFlow {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [authorToBlock, setAuthorToBlock] = useState<Author | null>(null);
  const mutation = useMutation({ mutationFn: sendRequests });

  async function sendRequests(): Promise<void> {
    if (authorToBlock) {
      // Blocked content can no longer be reported, so a selected reason is sent first.
      if (reason) await sendReport(target, reason).catch(ignoreRefusedReport);
      await addBlock(authorToBlock.id);
      showToast(t('moderation.block.done', { name: authorToBlock.displayName }));
    } else if (reason) {
      await sendReport(target, reason);
      showToast(t('moderation.report.done'));
    }
  }

  function finishFlow(): void {
    onClose();
    if (authorToBlock) onBlocked?.();
  }

  async function submitStep(): Promise<void> {
    if (await requireSignIn('report')) mutation.mutate(undefined, { onSuccess: finishFlow });
  }

  function selectAuthorToBlock(author: Author | null): void {
    mutation.reset();
    setAuthorToBlock(author);
  }

  const { isPending, error } = mutation;
  return { reason, setReason, authorToBlock, selectAuthorToBlock, submitStep, isPending, error };
}

function ignoreRefusedReport(error: unknown): void {
  if (!hasErrorCode(error, 'already_reported', 'not_found', 'rate_limited')) throw error;
}
