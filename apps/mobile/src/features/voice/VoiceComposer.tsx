// PENDING: a Composer with dictation that appends to its value.
import type { ReactElement } from 'react';

import { Composer, type ComposerProps } from '@/components/Composer';

export function VoiceComposer({
  autoStartDictation: _autoStart,
  ...props
}: ComposerProps & { autoStartDictation?: boolean }): ReactElement {
  return <Composer {...props} />;
}
