import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';
import { playImpactHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';

import {
  getSearchKey,
  MAX_SAVED_SEARCH_COUNT,
  removeSavedSearch,
  saveSearch,
  type Search,
  useIsSearchSaved,
} from './savedSearchesStore';

interface SaveSearchButtonProps extends Pick<ButtonProps, 'style'> {
  search: Search;
}

export function SaveSearchButton({ search, style }: SaveSearchButtonProps): ReactElement {
  const { t } = useTranslation();
  const searchKey = getSearchKey(search);
  const isSaved = useIsSearchSaved(searchKey);

  function toggleSaved(): void {
    if (isSaved) {
      removeSavedSearch(searchKey);
      showToast(t('saved.searches.removed'));
    } else if (saveSearch(search)) {
      playImpactHaptic();
      showToast(t('saved.searches.savedHint'));
    } else {
      showToast(t('saved.searches.limitReached', { count: MAX_SAVED_SEARCH_COUNT }), 'danger');
    }
  }

  return (
    <Button
      variant="link"
      size="small"
      icon={isSaved ? BookmarkCheck : Bookmark}
      label={t(isSaved ? 'saved.searches.saved' : 'saved.searches.save')}
      onPress={toggleSaved}
      style={style}
    />
  );
}
