import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: spacing.xs },
});

/** Two columns. A cell whose text needs more than half the width, as large text does, gets a row of its own. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}
