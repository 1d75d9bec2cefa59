import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Category } from '@/api/generated/endpoints.schemas';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { createThemedStyles, radius } from '@/theme';

const MAX_SIZE = 264;
const WINDOW_HEIGHT_FRACTION = 0.3;

/** `icon` at the centre of two rings, with the four categories around it. */
export function NearbyIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={[styles.ring, styles.innerRing]}>
        <View style={[styles.ring, styles.center]}>
          <Icon icon={icon} color="onPrimary" size={size * 0.15} />
        </View>
      </View>
      {Object.values(Category).map((category) => (
        <View key={category} style={[styles.tile, styles[category]]}>
          <IconTile
            icon={CATEGORY_ICONS[category]}
            tone={CATEGORY_TONES[category]}
            size={size * 0.22}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
  },
  innerRing: { width: '62%', height: '62%', backgroundColor: colors.surface },
  center: { width: '54%', height: '54%', backgroundColor: colors.primary },
  tile: { position: 'absolute' },
  job: { top: '4%', left: '4%', transform: [{ rotate: '-8deg' }] },
  rental: { top: '12%', right: '-3%', transform: [{ rotate: '7deg' }] },
  item: { bottom: '12%', left: '-3%', transform: [{ rotate: '6deg' }] },
  help: { bottom: '4%', right: '4%', transform: [{ rotate: '-6deg' }] },
}));
