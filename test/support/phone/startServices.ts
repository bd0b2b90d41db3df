import { createAppServices } from '../../../apps/client/src/app/createAppServices.ts';
import { TEST_PASSWORD } from '../factories/people.ts';

/** The app's services in a new process on `phone`, loaded but not yet syncing. */
export async function loadServices(phone) {
  const services = createAppServices(phone.createDevice());
  await services.load();
  return services;
}

export function signIn(services, user) {
  return services.sessions.signIn((device) =>
    services.publicApi.signIn({ email: user.email, password: TEST_PASSWORD, device }),
  );
}
