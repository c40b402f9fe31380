import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: ListGroupProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
