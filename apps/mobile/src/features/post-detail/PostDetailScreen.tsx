import type { ReactElement } from 'react';

import { HelpPostLayout } from './HelpPostLayout';
import { ListingLayout } from './ListingLayout';
import { PostFallback } from './PostFallback';
import { usePostDetail } from './usePostDetail';

/** A shared link opens it before onboarding too, so nothing in it may require the user's city. */
export function PostDetailScreen(): ReactElement {
  const { card, isNotFound, ...detail } = usePostDetail();
  if (!card) return <PostFallback query={detail.query} isNotFound={isNotFound} />;
  const Layout = card.category === 'help' ? HelpPostLayout : ListingLayout;
  return <Layout key={card.id} card={card} {...detail} />;
}
