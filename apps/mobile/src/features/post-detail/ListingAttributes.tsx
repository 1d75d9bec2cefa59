import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { radius, spacing } from '@/theme';

import { buildAttributes } from './attributes';

/** The window width per tile at which the longest word of a label fits. */
const MIN_WIDTH_PER_TILE = 124;

/** A row of tiles, or a list of rows where the screen is narrow or the text is large. */
export function ListingAttributes({ card }: { card: PostCard }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const attributes = buildAttributes(card, t);

  if (width / attributes.length < MIN_WIDTH_PER_TILE * fontScale) {
    return (
      <RowGroup>
        {attributes.map((attribute) => (
          <Row key={attribute.label} {...attribute} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View style={styles.tiles}>
      {attributes.map(({ icon, label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Icon icon={icon} color="accent" />
          <View>
            <Text variant="label" weight="semibold">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    gap: 6,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.button,
  },
});
