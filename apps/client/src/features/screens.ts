import { documentScreens } from './documents/screens';
import { homeScreens } from './home/screens';
import { settingsScreens } from './settings/screens';
import { syncScreens } from './sync/screens';

/** Every screen of a signed-in user. */
export const screens = {
  ...documentScreens,
  ...homeScreens,
  ...settingsScreens,
  ...syncScreens,
};
