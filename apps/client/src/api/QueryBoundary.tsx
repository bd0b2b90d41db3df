import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { RowsSkeleton } from '../ui/Skeleton';
import Lock from 'lucide-react-native/icons/lock';
import { getErrorMessage } from './errorMessages';
import { isAccessRefused } from './queryCache';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** Completes "Couldn’t load …". */
  subject: string;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached or fresh, or else its loading, error or no-longer-permitted state. */
export function QueryBoundary<Data>({
  query,
  subject,
  skeleton = <RowsSkeleton />,
  children,
}: Props<Data>): ReactElement {
  if (isAccessRefused(query.error)) {
    return (
      <EmptyState
        icon={Lock}
        title="This isn’t available"
        message="It was removed, or you no longer have access to it."
      />
    );
  }
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <>{skeleton}</>;
}
