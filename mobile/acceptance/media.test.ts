import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakePhone } from '../dev/fakes/createFakePhone';
import { pressButton } from '../dev/testing/interactions';
import arabic from '../src/i18n/locales/ar/care.json';
import { createLinkedDossier, launchSignedInApp } from './support/client';
import { describeImage } from './support/files';

const IMAGE_WIDTHS = [101, 102, 103];

/** The share button is disabled until the photo has been downloaded. */
async function pressWhenEnabled(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function waitForSharedFile(phone: FakePhone) {
  await waitFor(() => expect(phone.log.sharedFiles).toHaveLength(1));
  return phone.log.sharedFiles[0];
}

test('acceptance 6: sharing image 2 of 3 asks first, then gives the share sheet that JPEG', async () => {
  const dossier = await createLinkedDossier();
  await dossier.addScanStudy('dating', IMAGE_WIDTHS);
  const { phone } = await launchSignedInApp(dossier);
  await pressButton(/^Scans/);
  await pressButton(/^Dating scan/);
  await pressButton('Next photo');

  await pressWhenEnabled('Share');
  expect(await screen.findByText(/This is medical data/)).toBeOnTheScreen();
  expect(phone.log.sharedFiles).toEqual([]);
  await pressButton('Share photo');

  const file = await waitForSharedFile(phone);
  expect(file.mimeType).toBe('image/jpeg');
  expect(file.fileName).toMatch(/^Dating scan [\d-]+ \(2\)\.jpg$/);
  expect(await describeImage(file.bytes)).toEqual({ format: 'jpeg', width: IMAGE_WIDTHS[1] });
});

test('acceptance 6: in right-to-left layout, sharing image 1 of 3 shares the first', async () => {
  const dossier = await createLinkedDossier();
  await dossier.addScanStudy('dating', IMAGE_WIDTHS);
  const options = { languageCodes: ['ar'], isRightToLeft: true };
  const { phone } = await launchSignedInApp(dossier, options);
  await pressButton(new RegExp(`^${arabic.home.scans}`));
  await pressButton(new RegExp(`^${arabic.scanKinds.dating}`));

  await pressWhenEnabled(arabic.scans.share);
  await pressButton(arabic.scans.shareConfirm);

  const file = await waitForSharedFile(phone);
  expect(await describeImage(file.bytes)).toEqual({ format: 'jpeg', width: IMAGE_WIDTHS[0] });
});

test('acceptance 8: offline, Documents shows "last updated" and an uncached PDF is unavailable', async () => {
  const dossier = await createLinkedDossier();
  await dossier.addDocument('Blood test results');
  const { phone } = await launchSignedInApp(dossier);
  await screen.findByText('1 document');
  await act(() => phone.setOffline(true));

  await pressButton(/^Documents/);
  expect(await screen.findByText(/^Offline · last updated today at/)).toBeOnTheScreen();
  await pressButton(/^Blood test results/);

  expect(await screen.findByRole('heading', { name: 'Not available offline' })).toBeOnTheScreen();
});

test('the pregnancy card opens offline, and closes when it is unshared', async () => {
  const dossier = await createLinkedDossier();
  const card = await dossier.addDocument('Pregnancy card', 'pregnancy_card');
  const { phone } = await launchSignedInApp(dossier);
  await pressButton(/^Documents/);
  await screen.findByText('Saved on this phone');
  await act(() => phone.setOffline(true));
  await pressButton(/^Pregnancy card/);
  expect(await screen.findByText(/^Page 1 of/)).toBeOnTheScreen();

  await dossier.put('/sharing', { shared: false, documentIds: [card.id] });
  await act(() => phone.setOffline(false));

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  expect(phone.gateways.files.media.listFiles()).toEqual([]);
});
