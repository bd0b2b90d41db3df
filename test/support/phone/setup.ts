import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import { powerOffPhones } from './testPhone.ts';

// The libraries' own stand-ins for their native halves.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-video has no stand-in of its own. This one shows its source as the view's `source` property.
jest.mock('expo-video', () => ({
  useVideoPlayer: (source) => ({ source, play() {}, addListener: () => ({ remove() {} }) }),
  VideoView: ({ player }) =>
    jest.requireActual('react').createElement('VideoView', { testID: 'video', source: player.source }),
}));

// On Android, the date picker requires its native dialogs at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('react-native-webview', () => jest.requireActual('./TestWebView.tsx'));

// Jest has no layout engine, so FlashList is given a phone's size and one row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 20_000 });

let warnings = [];

function recordWarning(...values) {
  const message = format(...values);
  // The app reacts to a real server, so its updates cannot all happen inside act().
  const isActWarning = message.includes('act(');
  // On Android, tentap starts a 200 ms timer that it does not clear when the editor unmounts.
  const isUnmountedEditorWarning = message === "Editor isn't ready yet";
  if (!isActWarning && !isUnmountedEditorWarning) {
    warnings.push(message);
  }
}

beforeEach(() => {
  warnings = [];
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
});

afterEach(async () => {
  await cleanup();
  powerOffPhones();
  expect(warnings).toEqual([]);
});
