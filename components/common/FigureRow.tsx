import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface FigureRowProps {
  /** The least share of the row that each figure takes. */
  minWidth: `${number}%`;
  children: ReactNode;
}

/** Equal columns that give way to more rows when the text is large. */
export function FigureRow({ minWidth, children }: FigureRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  cell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 4 },
});
