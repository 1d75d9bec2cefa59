import type { TFunction } from 'i18next';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { City } from '@/api/generated/endpoints.schemas';
import { findCity } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { openPostList, type PostFilters } from '@/features/posts/postFilters';
import { describeSearch } from '@/features/posts/searchLabels';
import { spacing } from '@/theme';

import { AttachedPosts } from './AttachedPosts';
import { AttachmentLink } from './AttachmentLink';
import { DetailLine } from './DetailLine';

interface SearchAttachmentProps {
  filters: PostFilters & { cityId: string };
  postIds: string[];
}

export function SearchAttachment({
  filters: { cityId, ...filters },
  postIds,
}: SearchAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const city = findCity(cityId);
  // A list shows the current city, so it cannot repeat a search that ran in another one.
  const canOpenList = useCity().id === cityId;
  const hasResults = postIds.length > 0;
  const { category } = filters;

  return (
    <>
      {city && (
        <View style={styles.summary}>
          <DetailLine icon={Search} text={formatFilters(filters, city, t)} />
        </View>
      )}
      {hasResults && <AttachedPosts postIds={postIds} />}
      {canOpenList && (
        <AttachmentLink
          label={t(hasResults ? 'assistant.seeAll' : `assistant.browse.${category ?? 'all'}`)}
          onPress={() => openPostList(hasResults ? filters : { category })}
        />
      )}
    </>
  );
}

/** Says how the request was understood. Offers are the default, so only requests are named. */
function formatFilters(filters: PostFilters, city: City, t: TFunction): string {
  const listingType = filters.listingType === 'request' ? 'request' : undefined;
  const { title, description } = describeSearch({ ...filters, listingType }, city, t);
  return [title, ...description.split('\n')].join(' · ');
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.md },
});
