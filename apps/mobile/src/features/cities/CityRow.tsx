import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { getLanguage } from '@/i18n';
import { createThemedStyles, radius } from '@/theme';

import { getCityName, getDistrictLabel } from './cities';
import type { CityItem } from './cityListItems';

interface CityRowProps {
  item: CityItem;
  isCurrent: boolean;
  onPress: () => void;
}

/** Draws its own slice of the country's card, because a virtualized list mounts rows singly. */
export function CityRow({ item, isCurrent, onPress }: CityRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { city, district, isFirstInCountry, isLastInCountry } = item;
  const cityName = getCityName(city);
  return (
    <View style={[styles.slice, isFirstInCountry && styles.first, isLastInCountry && styles.last]}>
      {!isFirstInCountry && <View style={styles.separator} />}
      <Row
        label={cityName}
        aria-label={isCurrent ? t('cities.currentCity', { city: cityName }) : undefined}
        description={district && getDistrictLabel(city.id, district.name)}
        value={getLanguage() === 'zh' ? city.nameEn : city.nameZh}
        color={isCurrent ? 'accent' : undefined}
        trailing={isCurrent ? <Icon icon={Check} color="accent" size={18} /> : undefined}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.button,
    borderBottomRightRadius: radius.button,
  },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
