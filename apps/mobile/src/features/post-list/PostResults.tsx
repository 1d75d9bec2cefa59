import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { PagedList } from '@/components/PagedList';
import { useBottomPadding } from '@/components/useBottomPadding';
import { renderPostListCard } from '@/features/posts/PostListCard';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { getSearchKey, type Search } from '@/features/saved-items/savedSearchesStore';
import { SaveSearchButton } from '@/features/saved-items/SaveSearchButton';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { EmptyList, NoMatches } from './EmptyResults';
import { GRID_CELL_PADDING, PostGridSkeleton, renderPostGridCard } from './PostGridCard';

interface PostResultsProps {
  query: UseInfiniteQueryResult<PostCard[]>;
  search: Search;
  onClearFilters: () => void;
}

export function PostResults({ query, search, onClearFilters }: PostResultsProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const { category, ...narrowingFilters } = search.filters;
  const isGrid = category === 'item';
  const isFiltered = Object.values(narrowingFilters).some((value) => value !== undefined);
  const hasSaveButton = isFiltered && Boolean(query.data?.length);
  return (
    <>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <PagedList
          // A new search remounts the list, which scrolls it to the top.
          key={getSearchKey(search)}
          query={query}
          numColumns={isGrid ? 2 : 1}
          renderItem={isGrid ? renderPostGridCard : renderPostListCard}
          skeleton={isGrid ? <PostGridSkeleton /> : <PostListSkeleton />}
          emptyState={
            isFiltered ? (
              <NoMatches search={search} onClearFilters={onClearFilters} />
            ) : (
              <EmptyList search={search} />
            )
          }
          contentContainerStyle={{
            flexGrow: 1,
            paddingTop: spacing.sm,
            paddingBottom: bottomPadding + (hasSaveButton ? sizes.touchTarget : 0),
            paddingHorizontal: spacing.lg - (isGrid ? GRID_CELL_PADDING : 0),
          }}
        />
      </KeyboardAvoidingView>
      {hasSaveButton && (
        <SaveSearchButton search={search} style={[styles.saveButton, { bottom: bottomPadding }]} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  saveButton: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.composerBorder,
    borderRadius: radius.full,
    backgroundColor: colors.accentSoft,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
}));
