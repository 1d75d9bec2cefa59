import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radius, spacing } from '@/theme';

import { MAX_TILE_FONT_SCALE, PhotoTile } from './PhotoTile';
import type { PhotoSource } from './usePhotoPicker';

const ICONS_BY_SOURCE = { library: ImagePlus, camera: Camera };

interface PhotoSourceButtonProps {
  source: PhotoSource;
  onPress: () => void;
}

export function PhotoSourceButton({ source, onPress }: PhotoSourceButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PhotoTile>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon icon={ICONS_BY_SOURCE[source]} color="accent" size={24} />
        <Text variant="tag" color="textSecondary" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
          {t(`editor.photos.source.${source}`)}
        </Text>
      </Touchable>
    </PhotoTile>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.composerBorder,
    borderRadius: radius.thumbnail,
  },
}));
