// PENDING
export type ReportTarget =
  | { type: 'post'; postId: string; author: { id: string; displayName: string } }
  | {
      type: 'answer';
      answerId: string;
      postId: string;
      author: { id: string; displayName: string };
    }
  | { type: 'assistantReply'; message: string; reply: string };

/** Asks a guest to sign in by itself. Offers Block for a target that has an author. */
export function ReportSheet(_props: {
  target: ReportTarget;
  onClose: () => void;
  onBlocked?: () => void;
}): null {
  return null;
}
