import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';

/** Buttons side by side. They wrap onto separate lines when the labels are long or enlarged. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" wrap>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
});
