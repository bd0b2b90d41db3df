import { ApiError } from '@childcare/core/api/errors.ts';
import type { Route } from '@childcare/core/api/route.ts';
import { ForbiddenError } from '../http/errors.ts';
import type { Actor } from './actor.ts';

export function requireSubscription({ subscriptionAccess }: Actor, operation: 'read' | 'write'): void {
  if (subscriptionAccess === 'blocked' || (subscriptionAccess === 'read_only' && operation === 'write')) {
    throw new ApiError(402, {
      code: 'subscription_inactive',
      message: `subscriptionAccess ${subscriptionAccess} does not permit a ${operation}`,
    });
  }
}

export function requireImageAccess({ imageAccess }: Actor): void {
  if (imageAccess !== 'permitted') {
    throw new ForbiddenError(`the calling device is ${imageAccess}`, 'device_not_approved');
  }
}

export function requireRoutePolicy(route: Route, actor: Actor): void {
  if (route.roles !== 'public' && !route.roles.includes(actor.role)) {
    throw new ForbiddenError(`role ${actor.role} may not call ${route.method} ${route.path}`);
  }
  if (route.carriesImages) {
    requireImageAccess(actor);
  }
  if (!route.ignoresSubscription) {
    requireSubscription(actor, route.method === 'GET' ? 'read' : 'write');
  }
}
