import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';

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
        >{` ${price.unit}`}</Text>
      )}
    </Text>
  );
}
