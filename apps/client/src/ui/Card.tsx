import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { RADIUS } from './tokens';

export function Card({ isPadded = true, style, ...props }: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** One row of a virtualised list whose rows together look like a `RowGroup`. */
export function GroupedRow({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.groupedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 8 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  groupedRow: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
