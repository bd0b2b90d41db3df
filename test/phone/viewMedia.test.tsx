import { createPublishedDocument } from '@childcare/test-support/factories/documents.ts';
import { createAttachment, createPhoto, readFixture, uploadMedia } from '@childcare/test-support/factories/media.ts';
import { createTwoFamilies } from '@childcare/test-support/factories/people.ts';
import { launchApp, press } from '@childcare/test-support/phone/launchApp.tsx';
import { createTestPhone, server } from '@childcare/test-support/phone/testPhone.ts';
import { beforeEach, describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

const SIXTEEN_MINUTES_MS = 16 * 60 * 1000;

let fixture, phone, document, firstPhoto;

beforeEach(async () => {
  fixture = await createTwoFamilies(server);
  const children = [fixture.ownChild];
  document = await createPublishedDocument(server, { author: fixture.educator, children, occurredOn: '2027-01-05' });
  firstPhoto = await createPhoto(server, { document, children });
  await createPhoto(server, { document, children });
  phone = createTestPhone();
});

async function openDocument() {
  await launchApp({ phone, user: fixture.parent, path: `documents/${document.id}` });
  await screen.findByRole('button', { name: /^Photo 1 of/ });
}

async function getStatus(url) {
  return (await phone.network.fetch(url, { method: 'GET' })).status;
}

describe('after 16 minutes on one screen', () => {
  beforeEach(async () => {
    await openDocument();
    await server.advanceClock(SIXTEEN_MINUTES_MS);
  });

  test('renews the link of an image and keeps its cache key', async () => {
    const getImage = () => screen.getByTestId(`image-${firstPhoto.id}`);
    const [expiredSource] = getImage().props.source;
    expect(await getStatus(expiredSource.uri)).toBe(401);

    await fireEvent(getImage(), 'error', { nativeEvent: { error: 'status 401' } });

    await waitFor(async () => expect(await getStatus(getImage().props.source[0].uri)).toBe(200));
    expect(getImage().props.source[0].cacheKey).toBe(expiredSource.cacheKey);
  });

  test('saves every photo with the date of the document', async () => {
    await press('Download media');
    await press('Save all 2');

    await screen.findByText('Saved to your photos');
    expect(phone.sharing.libraryFiles.map(({ bytes }) => bytes.includes('2027:01:05'))).toEqual([true, true]);
  });

  test('exports the PDF', async () => {
    await press('Export PDF');

    await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  });
});

describe('downloads', () => {
  test('shares an attachment', async () => {
    await createAttachment(server, { document, children: [fixture.ownChild], fileName: 'Bee song.txt' });
    await openDocument();

    await press(/Bee song\.txt/);

    await waitFor(() => expect(phone.sharing.sharedFiles).toMatchObject([{ fileName: 'Bee song.txt' }]));
  });

  test('says how to allow saving when the library is denied', async () => {
    phone.sharing.isLibraryPermitted = false;
    await openDocument();

    await press('Download media');
    await press('Save all 2');

    expect(await screen.findByText('Allow adding photos in settings')).toBeOnTheScreen();
  });

  test('says that an export needs a connection', async () => {
    await openDocument();
    phone.network.setAirplaneMode(true);

    await press('Export PDF');

    await waitFor(() => expect(phone.toasts).toEqual(['Couldn’t export. Check your connection and try again.']));
  });
});

describe('gallery', () => {
  const getGallery = () => within(screen.getByTestId('gallery-gesture-root'));
  const getScale = () => getAnimatedStyle(getGallery().getByTestId('gallery-photo')).transform.at(-1).scale;

  function performGesture(testId, event) {
    const origin = { ...event, scale: 1, translationX: 0, translationY: 0 };
    return act(() => fireGestureHandler(getByGestureTestId(testId), [origin, origin, event, event]));
  }

  async function openGallery() {
    await openDocument();
    await press(/^Photo 1 of/);
  }

  test('zooms on a pinch, inside a gesture root of its own', async () => {
    await openGallery();

    await performGesture('gallery-pinch', { scale: 2, focalX: 195, focalY: 422 });

    await waitFor(() => expect(getScale()).toBe(2));
  });

  test('zooms on a double tap', async () => {
    await openGallery();

    await performGesture('gallery-double-tap', { x: 195, y: 422 });

    await waitFor(() => expect(getScale()).toBe(2.5));
  });

  test('shows the next photo on a swipe', async () => {
    await openGallery();

    await performGesture('gallery-pan', { translationX: -200, translationY: 0 });

    expect(await getGallery().findByText('2 / 2')).toBeOnTheScreen();
  });

  test('moves a zoomed photo instead of leaving it', async () => {
    await openGallery();
    await performGesture('gallery-pinch', { scale: 3, focalX: 195, focalY: 422 });

    await performGesture('gallery-pan', { translationX: -200, translationY: 0 });

    await waitFor(() =>
      expect(getAnimatedStyle(getGallery().getByTestId('gallery-photo')).transform[0].translateX).toBeLessThan(0),
    );
    expect(getGallery().getByText('1 / 2')).toBeOnTheScreen();
  });

  test('closes on a drag down', async () => {
    await openGallery();

    await performGesture('gallery-pan', { translationX: 0, translationY: 300 });

    await waitFor(() => expect(screen.queryByTestId('gallery-gesture-root')).toBeNull());
  });

  test('plays a video from a valid link', async () => {
    const content = await readFixture('rotated-with-location.mov');
    await uploadMedia(server, {
      author: fixture.educator,
      document,
      children: [fixture.ownChild],
      kind: 'video',
      content,
    });
    await openGallery();

    await press('Next');
    await getGallery().findByText('2 / 3');
    await press('Next');

    expect(await getStatus((await screen.findByTestId('video')).props.source)).toBe(200);
  });
});
