import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

export function Counter({ count, max }: { count: number; max: number }): ReactElement {
  return (
    <Text variant="caption" color={count > max ? 'danger' : 'textSecondary'}>
      {`${count} / ${max}`}
    </Text>
  );
}
