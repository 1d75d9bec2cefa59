import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Pill } from '@/components/Pill';
import { getCityName, getDistrictLabel } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';

/** The header's margins, gaps and back button. */
const HEADER_FIXED_WIDTH = 96;
/** The longest word of a list's title, which would otherwise break in the middle. */
const MIN_TITLE_WIDTH = 86;
const MAX_TITLE_FONT_SCALE = 1.4;
const MIN_WIDTH_FOR_ICON = 160;

interface RegionPillProps {
  district: string | undefined;
  onPress: () => void;
}

export function RegionPill({ district, onPress }: RegionPillProps): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = MIN_TITLE_WIDTH * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const maxWidth = width - HEADER_FIXED_WIDTH - titleWidth;
  return (
    <Pill
      icon={maxWidth >= MIN_WIDTH_FOR_ICON ? MapPin : undefined}
      label={
        district
          ? getDistrictLabel(city.id, district)
          : t('postList.wholeCity', { city: getCityName(city) })
      }
      onPress={onPress}
      style={{ flexShrink: 0, maxWidth }}
    />
  );
}
