import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from './layout';
import { useTheme } from './theme';

/** A centred page that is shown instead of the navigator. */
export function StandalonePage({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const contentStyle = useContentStyle('form');
  return (
    <ScrollView
      style={{ flex: 1, backgroundColor: useTheme().colors.background }}
      contentContainerStyle={[
        contentStyle,
        { flexGrow: 1, justifyContent: 'center', gap: 20, paddingTop: top + 12, paddingBottom: bottom + 12 },
      ]}
    >
      {children}
    </ScrollView>
  );
}
