import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../ui/ErrorState';
import { createStyles } from '../ui/theme';

interface Props<Value> {
  load(): Promise<Value>;
  children(value: Value): ReactNode;
}

/** Renders its children once `load` has read the device's storage, and offers another try when it cannot. */
export function StorageGate<Value>({ load, children }: Props<Value>): ReactElement {
  const styles = useStyles();
  const [result, setResult] = useState<{ value: Value } | 'loading' | 'failed'>('loading');

  useEffect(() => {
    if (result === 'loading') {
      load().then(
        (value) => setResult({ value }),
        () => setResult('failed'),
      );
    }
  }, [load, result]);

  if (typeof result === 'object') {
    return <>{children(result.value)}</>;
  }
  return (
    <View style={styles.page}>
      {result === 'failed' && (
        <ErrorState
          title="Couldn’t open your saved work"
          message="Nothing has been lost. Check that this device has free space."
          onRetry={() => setResult('loading')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', padding: 16, backgroundColor: colors.background },
}));
