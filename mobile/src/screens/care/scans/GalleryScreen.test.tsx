import { act, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildScanImages } from '../../../../dev/memoryApi/factories';
import { createClientFixture, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons, receivePush } from '../../../../dev/testing/interactions';
import { LOCK_TIMEOUT_MS } from '../../../services/account/lock';

async function openGallery(imageCount: number) {
  const fixture = createClientFixture();
  const study = fixture.api.addScanStudy(fixture.dossier, { images: buildScanImages(imageCount) });
  const app = await renderApp(fixture);
  await pressButtons(/^Scans/, /^Dating scan/);
  await screen.findByRole('img', { name: `Photo 1 of ${imageCount}` });
  return { ...app, study };
}

async function swipe(distance: number) {
  await act(async () => {
    const pan = createGestureController('gallery-pan');
    pan.begin();
    pan.activate({ translationX: 0 });
    pan.update({ translationX: distance, numberOfPointers: 1 });
    pan.end({ translationX: distance, velocityX: distance * 10 });
  });
}

function findRequestedImages(requests: unknown[]) {
  return new Set(JSON.stringify(requests).match(/original-\d+/g));
}

test('the list loads thumbnails only', async () => {
  const fixture = createClientFixture();
  fixture.api.addScanStudy(fixture.dossier);
  const { api } = await renderApp(fixture);

  await pressButtons(/^Scans/);

  await waitFor(() => expect(JSON.stringify(api.requests)).toContain('thumbnail-'));
  expect(findRequestedImages(api.requests).size).toBe(0);
});

test('of 100 images only the current one and its neighbour are loaded', async () => {
  const { api } = await openGallery(100);

  expect(findRequestedImages(api.requests).size).toBe(2);
});

test('a swipe to the left shows the next photo', async () => {
  await openGallery(3);

  await swipe(-300);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('a drag on a zoomed photo does not change the page', async () => {
  await openGallery(3);
  await act(async () => {
    const pinch = createGestureController('gallery-pinch');
    pinch.begin();
    pinch.activate({ scale: 1 });
    pinch.update({ scale: 2 });
    pinch.end();
  });

  await swipe(-300);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a double tap zooms the photo', async () => {
  await openGallery(3);

  await act(async () => {
    const doubleTap = createGestureController('gallery-double-tap');
    doubleTap.begin();
    doubleTap.activate({ x: 100, y: 100 });
    doubleTap.end();
  });

  const photo = screen.getByRole('img', { name: 'Photo 1 of 3' });
  await waitFor(() => expect(getAnimatedStyle(photo).transform).toContainEqual({ scale: 2.5 }));
});

test('sharing exports the photo on screen after the confirmation', async () => {
  const { phone, study } = await openGallery(3);
  await pressButtons('Next photo', 'Next photo', 'Share');
  expect(phone.log.sharedFiles).toEqual([]);

  await pressButtons('Share photo');

  await waitFor(() => expect(phone.log.sharedFiles).toHaveLength(1));
  expect(new TextDecoder().decode(phone.log.sharedFiles[0]?.bytes)).toContain(
    study.images[2]?.storageKey,
  );
  expect(phone.log.sharedFiles[0]?.uri).toContain(`Dating scan ${study.date} (3).jpg`);
});

describe('in right-to-left layout', () => {
  test.each([
    ['to the left stays on the first photo', -300, 0],
    ['to the right moves to the second photo', 300, 1],
  ])('a swipe %s, which is the one shared', async (_name, distance, expectedIndex) => {
    const fixture = createClientFixture();
    fixture.account.user.language = 'ar';
    const { images } = fixture.api.addScanStudy(fixture.dossier);
    const { phone } = await renderApp({ ...fixture, languageCodes: ['ar'], isRightToLeft: true });
    await pressButtons(
      new RegExp(`^${t('care.home.scans')}`),
      new RegExp(`^${t('care.scanKinds.dating')}`),
    );
    await swipe(distance);

    await pressButtons(t('care.scans.share'), t('care.scans.shareConfirm'));

    await waitFor(() => expect(phone.log.sharedFiles).toHaveLength(1));
    expect(new TextDecoder().decode(phone.log.sharedFiles[0]?.bytes)).toContain(
      images[expectedIndex]?.storageKey,
    );
  });
});

test('the photo on screen stays when an earlier one is removed', async () => {
  const { api, phone, study } = await openGallery(3);
  await pressButtons('Next photo');

  api.shareItem('scans', { ...study, images: study.images.slice(1) });
  await receivePush(phone);

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('unsharing the study closes the gallery and its confirmation', async () => {
  const { api, phone, study } = await openGallery(3);
  await pressButtons('Share');

  api.unshareItem(study);
  await receivePush(phone);

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen();
  expect(screen.queryByText('Share this photo?')).not.toBeOnTheScreen();
});

test('a photo that is not available offline cannot be shared', async () => {
  const { phone } = await openGallery(3);
  await act(() => phone.setOffline(true));

  await pressButtons('Next photo', 'Next photo');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('hiding the dossier closes the gallery', async () => {
  const { api, phone, study } = await openGallery(3);

  api.hideDossier(api.getRecord(study.dossierId).dossier);
  await receivePush(phone);

  expect(await screen.findByText(/^No dossier shared yet/)).toBeOnTheScreen();
});

test('the lock covers an open confirmation', async () => {
  const { phone } = await openGallery(3);
  await pressButtons('Share');

  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));

  expect(screen.queryByText('Share this photo?')).not.toBeOnTheScreen();
});
