import { cleanup, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../../apps/client/src/App.tsx';
import { createAppServices } from '../../../apps/client/src/app/createAppServices.ts';
import { signIn } from './startServices.ts';
import { createTestPhone } from './testPhone.ts';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Cold-starts the real component tree on `phone`, signed in as `user` if given, at the deep link `path` if given. */
export async function launchApp({ phone = createTestPhone(), user, path } = {}) {
  await cleanup();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  Linking.getInitialURL.mockResolvedValue(path === undefined ? null : `childcare://app/${path}`);
  const services = createAppServices(phone.createDevice());
  if (user) {
    await services.load();
    await signIn(services, user);
  }
  await render(<App services={services} />);
  return { phone, services };
}

export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
