import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radius } from '@/theme';

import { Card } from './Card';

/** A card of rows with separators between them. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: radius.button },
  separator: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
