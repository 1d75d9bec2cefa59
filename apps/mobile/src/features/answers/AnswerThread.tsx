// PENDING: the whole scrolling area of a help post (header, answers) and the answer box below it.
import type { ReactElement } from 'react';

import type { Post } from '@/api/generated/endpoints.schemas';

export function AnswerThread({ header }: { post: Post; header: ReactElement }): ReactElement {
  return header;
}
