import { reportAnswer, reportAssistantReply, reportPost } from '@/api/generated/endpoints';
import type { PublicUser, ReportReason } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { invalidatePostLists } from '@/features/posts/postCache';

export type Author = Pick<PublicUser, 'id' | 'displayName'>;

export type ReportTarget =
  | { type: 'post'; postId: string; author: Author }
  | { type: 'answer'; answerId: string; postId: string; author: Author }
  | { type: 'assistantReply'; message: string; reply: string };

export async function sendReport(target: ReportTarget, reason: ReportReason): Promise<void> {
  if (target.type === 'assistantReply') {
    await reportAssistantReply({ reason, message: target.message, reply: target.reply });
    return;
  }
  if (target.type === 'post') await reportPost(target.postId, { reason });
  else await reportAnswer(target.answerId, { reason });

  // This may have been the report that hides the content.
  void queryClient.invalidateQueries({ queryKey: queryKeys.post(target.postId) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.answers(target.postId) });
  invalidatePostLists();
}
