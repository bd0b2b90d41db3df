import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the remaining space, and lets its text shrink. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...props }: Props): ReactElement {
  return <View style={[{ gap }, fills && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({ gap = 8, wraps, style, ...props }: Props & { wraps?: boolean }): ReactElement {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wraps && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
