import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { typography } from '@/theme';

import { formatPrice, type PostSummary } from './postLabels';

interface PostPriceProps {
  post: PostSummary;
  variant?: 'price' | 'display';
}

export function PostPrice({ post, variant = 'price' }: PostPriceProps): ReactElement | null {
  const { t } = useTranslation();
  const price = formatPrice(post, t);
  if (!price) return null;
  return (
    <Text variant={variant}>
      {price.amount}
      {price.unit && (
        <Text
          variant={variant === 'price' ? 'caption' : 'body'}
          color="textSecondary"
          // On Android, the last fragment's line height applies to the whole line.
          style={{ lineHeight: typography[variant].lineHeight }}
        >{` ${price.unit}`}</Text>
      )}
    </Text>
  );
}
