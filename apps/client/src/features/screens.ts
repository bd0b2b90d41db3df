import { accountScreens } from './accounts/screens';
import { attendanceScreens } from './attendance/screens';
import { captureScreens } from './capture/screens';
import { careScreens } from './care/screens';
import { documentScreens } from './documents/screens';
import { formScreens } from './forms/screens';
import { homeScreens } from './home/screens';
import { journalScreens } from './journal/screens';
import { messageScreens } from './messages/screens';
import { noticeScreens } from './notices/screens';
import { notificationScreens } from './notifications/screens';
import { organisationScreens } from './organisation/screens';
import { parentInputScreens } from './parentInput/screens';
import { peopleScreens } from './people/screens';
import { planningScreens } from './planning/screens';
import { portfolioScreens } from './portfolio/screens';
import { readingScreens } from './reading/screens';
import { reportScreens } from './reports/screens';
import { settingsScreens } from './settings/screens';
import { sharedDeviceScreens } from './sharedDevice/screens';
import { syncScreens } from './sync/screens';

/** Every screen of a signed-in user. */
export const screens = {
  ...accountScreens,
  ...attendanceScreens,
  ...careScreens,
  ...captureScreens,
  ...documentScreens,
  ...formScreens,
  ...homeScreens,
  ...journalScreens,
  ...messageScreens,
  ...noticeScreens,
  ...notificationScreens,
  ...organisationScreens,
  ...parentInputScreens,
  ...peopleScreens,
  ...planningScreens,
  ...portfolioScreens,
  ...readingScreens,
  ...reportScreens,
  ...settingsScreens,
  ...sharedDeviceScreens,
  ...syncScreens,
};
