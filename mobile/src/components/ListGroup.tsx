import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, sizes } from '@/theme';

import { Card } from './Card';

/** Rows in one card, with hairlines between them. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: 0, paddingVertical: 0 },
  separated: { borderTopWidth: sizes.border, borderTopColor: colors.hairline },
}));
