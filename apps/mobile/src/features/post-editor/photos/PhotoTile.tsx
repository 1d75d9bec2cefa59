import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

export const TILE_GAP = spacing.sm;
/** Text in a tile grows to this multiple, and the tile grows with it. */
export const MAX_TILE_FONT_SCALE = 1.4;
const MIN_TILE_SIZE = 76;

/** A square cell of the photo grid. The cells of a row fill the form's width. */
export function PhotoTile({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.lg + TILE_GAP;
  const minSize = MIN_TILE_SIZE * Math.min(Math.max(fontScale, 1), MAX_TILE_FONT_SCALE);
  const columnCount = Math.floor(rowWidth / (minSize + TILE_GAP));
  const size = Math.floor(rowWidth / columnCount) - TILE_GAP;
  return <View style={[styles.tile, { width: size, height: size }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surface,
  },
}));
