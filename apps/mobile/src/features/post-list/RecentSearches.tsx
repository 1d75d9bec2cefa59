import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { createThemedStyles, sizes, spacing } from '@/theme';

import { ChipRow } from './ChipRow';
import { clearRecentSearches, useRecentQueries } from './recentSearchesStore';

interface RecentSearchesProps {
  category: Category | undefined;
  onSelect: (query: string) => void;
}

export function RecentSearches({ category, onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const queries = useRecentQueries(category);
  if (queries.length === 0) return null;
  return (
    <View role="group" aria-label={t('postList.recentSearches')} style={styles.row}>
      <ChipRow style={styles.queries}>
        {queries.map((query) => (
          <Chip key={query} icon={RotateCcwClock} label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
      <View style={styles.separator} />
      <Button
        variant="link"
        size="small"
        label={t('common.clear')}
        aria-label={t('postList.clearRecentSearches')}
        onPress={clearRecentSearches}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  queries: { flex: 1 },
  separator: {
    width: 1,
    height: sizes.chip,
    marginRight: spacing.sm,
    backgroundColor: colors.border,
  },
}));
