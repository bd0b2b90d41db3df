import { captureScreens } from './capture/screens';
import { documentScreens } from './documents/screens';
import { homeScreens } from './home/screens';
import { readingScreens } from './reading/screens';
import { settingsScreens } from './settings/screens';
import { syncScreens } from './sync/screens';

/** Every screen of a signed-in user. */
export const screens = {
  ...captureScreens,
  ...documentScreens,
  ...homeScreens,
  ...readingScreens,
  ...settingsScreens,
  ...syncScreens,
};
