import type { RouteName } from '@childcare/core/api/routes.ts';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useUserScope } from '../../app/contexts';

/** A tab stays mounted, so its stale list would otherwise not be refetched when the user comes back to it. */
export function useRefetchOnFocus(routeName: RouteName): void {
  const { queryClient } = useUserScope();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: [routeName], type: 'active', stale: true }, { cancelRefetch: false });
    }, [queryClient, routeName]),
  );
}
