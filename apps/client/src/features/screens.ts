import { homeScreens } from './home/screens';
import { settingsScreens } from './settings/screens';
import { syncScreens } from './sync/screens';

/** Every screen of a signed-in user. */
export const screens = {
  ...homeScreens,
  ...settingsScreens,
  ...syncScreens,
};
