import type { RouteInput, RouteName, RouteOutput } from '@childcare/core/api/routes.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useUserScope } from '../app/contexts';
import { getErrorMessage } from './errorMessages';

interface MutationOptions {
  invalidates: RouteName[];
  successMessage?: string;
}

/** A write that needs a connection, such as an admin's. A failure shows a toast. Work that must survive offline uses the outbox. */
export function useRouteMutation<Name extends RouteName>(
  routeName: Name,
  { invalidates, successMessage }: MutationOptions,
): UseMutationResult<RouteOutput<Name>, Error, RouteInput<Name>> {
  const { api, device, invalidateRoutes, refreshProfile } = useUserScope();
  return useMutation({
    mutationFn: (input) => api.call(routeName, input),
    async onSuccess() {
      await Promise.all([invalidateRoutes(invalidates), invalidates.includes('getProfile') && refreshProfile()]);
      if (successMessage) {
        device.feedback.showToast(successMessage, 'success');
      }
    },
    onError: (error) => device.feedback.showToast(getErrorMessage(error), 'error'),
  });
}
