import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPolicy } from '@/features/policies/policies';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

export function ScamWarningCard({ warnings }: { warnings: Post['scamWarnings'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View role="alert" style={styles.warnings}>
        {warnings.map((warning) => (
          <View key={warning} style={styles.warning}>
            <Icon icon={TriangleAlert} color="danger" />
            <View style={styles.texts}>
              <Text variant="subhead" color="danger">
                {t(`moderation.warning.${warning}.title`)}
              </Text>
              <Text variant="label" weight="regular">
                {t(`moderation.warning.${warning}.advice`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <Touchable style={styles.link} onPress={() => openPolicy('safety')}>
        <Text variant="label" weight="semibold" color="danger" style={styles.texts}>
          {t('moderation.openSafetyTips')}
        </Text>
        <Icon icon={ChevronRight} color="danger" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 14, borderRadius: radius.button, backgroundColor: colors.dangerSoft },
  warnings: { gap: spacing.md, paddingVertical: 14 },
  warning: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
