import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useEditor } from '../editorContext';
import type { FieldName } from '../fieldNames';

interface FieldContainerProps {
  name: FieldName;
  children: ReactNode;
}

/** Lets the editor scroll to the field `name`. */
export function FieldContainer({ name, children }: FieldContainerProps): ReactElement {
  const { getContainerRef } = useEditor();
  return (
    <View ref={getContainerRef(name)} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
