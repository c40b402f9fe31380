import type { Schema } from '@kiem/common/api';
import { toInstant } from '@kiem/common/instants';
import { SERVER_URL } from '../../support/environment';
import { createImage, createPdf } from '../../support/files';
import { addDocument, addScanStudy } from '../../support/media';
import { CLIENT_PASSWORD, createEmail, getDate } from '../../support/practice';
import { getSampleLogin, test } from './phone';

const BACK = 'common.back';
const CLOSE = 'common.close';
const LISTS = ['appointments', 'scans', 'documents'];

test('a pregnancy from the invite to the next one', async ({ phone, page, practice, inbox }) => {
  const api = await practice.getApi();
  const email = createEmail('sanne');
  const invitation = { email, inviteChannel: 'email' } as const;
  const dossier = await practice.createDossier({ ...invitation, startDate: getDate(-57) });
  const dossierPath = `/dossiers/${dossier.id}`;

  await test.step('new account', async () => {
    await phone.launch();
    await phone.callDevice(`openUrl('kiem://invite#${await inbox.waitForInviteCode(email)}')`);
    await phone.fill('auth.invite.choosePassword', CLIENT_PASSWORD);
    await phone.press('auth.invite.createAccount');
    await phone.waitForControl('care.home.appointments');
    await phone.capture('home-empty');
    for (const list of LISTS) {
      await phone.captureSteps([[`${list}-empty`, `care.home.${list}`]]);
      await phone.press(BACK);
    }
    await phone.captureSteps([['access-log-new', 'care.dossier.open', 'care.dossier.accessLog']]);
    await phone.press(BACK, BACK);
  });

  await test.step('moved and cancelled appointments', async () => {
    const intake = await practice.createAppointment(dossier, getDate(1), '09:00', {
      type: 'intake',
    });
    const scanFields = { type: 'scan', scanKind: 'dating', location: 'Echocentrum Oost' } as const;
    const scan = await practice.createAppointment(dossier, getDate(20), '10:30', scanFields);
    await phone.captureSteps([['appointments-new', 'care.home.appointments']]);
    await phone.press(BACK);
    const { version, durationMin, shared } = scan;
    const startsAt = toInstant(getDate(22), '14:00');
    const movedScan = { ...scanFields, version, durationMin, shared, startsAt };
    await api.put(`${dossierPath}/appointments/${scan.id}`, movedScan);
    const cancellation = { version: intake.version, status: 'cancelled' };
    await api.put(`${dossierPath}/appointments/${intake.id}/status`, cancellation);
    await phone.waitForText('care.home.cancelled');
    await phone.captureSteps([
      ['home-moved-and-cancelled'],
      ['appointment-cancelled', 'care.home.viewNotice'],
      ['appointment-moved', BACK, 'care.home.nextAppointment'],
    ]);
    await phone.press(BACK, 'care.home.dismissNotice', 'care.home.dismissNotice');
  });

  await test.step('new scans and documents, then offline', async () => {
    const images = [await createImage('scan.jpg')];
    await addScanStudy(practice, dossier, [], { kind: 'early', shared: true });
    await addScanStudy(practice, dossier, images, { kind: 'dating', shared: true });
    const card = { title: 'Zwangerschapskaart', kind: 'pregnancy_card', shared: true };
    await addDocument(practice, dossier, await createPdf(page, card.title), card);
    await addDocument(practice, dossier, await createPdf(page, 'Verwijsbrief'), { shared: true });
    await phone.press('care.home.documents');
    await page.getByText('Verwijsbrief').waitFor();
    await phone.captureSteps([['home-new-items', BACK]]);
    await phone.callDevice('setOffline(true)');
    await phone.captureSteps([['home-offline'], ['documents-offline', 'care.home.documents']]);
    await page.getByText('Verwijsbrief').click();
    await phone.captureSteps([
      ['document-offline'],
      ['document-cached-offline', CLOSE, 'care.documents.pregnancyCard'],
      ['scans-offline', CLOSE, BACK, 'care.home.scans'],
      ['gallery-offline', 'care.scanKinds.dating'],
      ['gallery-empty', CLOSE, 'care.scanKinds.early'],
      ['access-log-offline', CLOSE, BACK, 'care.dossier.open', 'care.dossier.accessLog'],
      ['dossier-download-offline', BACK, 'care.dossier.download', 'care.dossier.downloadConfirm'],
    ]);
    await phone.press('common.cancel');
    await phone.callDevice('setOffline(false)');
  });

  await test.step('ended care and a new pregnancy', async () => {
    await api.post(`${dossierPath}/end-of-care`, { cancelAppointments: true });
    await phone.waitForText('care.dossier.endedOn');
    await phone.captureSteps([['dossier-ended'], ['home-just-ended', BACK]]);
    await practice.createDossier({ ...invitation, startDate: getDate(-45) });
    await phone.callDevice(`openUrl('kiem://invite#${await inbox.waitForInviteCode(email, 2)}')`);
    await phone.waitForControl('auth.invite.link');
    await phone.captureSteps([
      ['invite-signed-in'],
      ['home-second-pregnancy', 'auth.invite.link'],
      ['switcher-two-pregnancies', 'care.picker.switchLabel'],
    ]);
  });
});

const DOSSIERS: Record<string, Partial<Schema<'DossierCreate'>>> = {
  'home-due-today': { startDate: getDate(-280) },
  'home-past-due': { startDate: getDate(-288) },
  'home-adjusted-due-date-and-long-name': {
    givenName: 'Anne-Marije Wilhelmina',
    startDate: getDate(-200),
    dueDate: getDate(72),
  },
};

for (const [name, fields] of Object.entries(DOSSIERS)) {
  test(name, async ({ phone, practice }) => {
    await phone.launchAs((await practice.createLinkedDossier(fields)).login);
    await phone.capture(name);
  });
}

test('an unshared item and a hidden dossier', async ({ phone, practice }) => {
  const api = await practice.getApi();
  const { dossier, login } = await practice.createLinkedDossier();
  const { id } = await practice.createAppointment(dossier, getDate(3), '11:00');
  await phone.launchAs(login);
  await phone.press('care.home.nextAppointment');
  await api.put(`/dossiers/${dossier.id}/sharing`, { shared: false, appointmentIds: [id] });
  await phone.waitForText('care.noLongerShared');
  await phone.capture('home-item-unshared');
  await api.put(`/dossiers/${dossier.id}/visibility`, { visible: false });
  await phone.waitForText('care.picker.emptyTitle');
  await phone.capture('picker-dossier-hidden');
});

test('a practice without an urgent number', async ({ phone, practice }) => {
  const api = await practice.getApi();
  const { version, name, street, postcode, city, ...details } =
    await api.get<Schema<'StaffPractice'>>('');
  const contact = { phone: details.phone, email: details.email, urgentPhone: null };
  await api.put('', { version, name, street, postcode, city, ...contact });
  await phone.launchAs((await practice.createLinkedDossier()).login);
  await phone.captureSteps([['urgent-office-number', 'care.home.urgent']]);
});

/** By screenshot name: the requests that get no answer, and the controls that lead to the screen. */
const LOADING_STATES: Record<string, [urlPattern: string, ...keys: string[]]> = {
  'picker-loading': ['/dossiers'],
  'home-loading': ['/dossiers/*/*'],
  'access-log-loading': ['/**/access-log*', 'care.dossier.open', 'care.dossier.accessLog'],
  'gallery-loading': ['/media/**', 'care.home.scans', 'care.scanKinds.twenty_week'],
  'document-loading': ['/media/**', 'care.home.documents', 'care.documents.pregnancyCard'],
};

for (const [name, [urlPattern, ...keys]] of Object.entries(LOADING_STATES)) {
  test(name, async ({ phone, page }) => {
    await page.route(SERVER_URL + urlPattern, () => undefined);
    await phone.launch();
    await phone.signIn(getSampleLogin('sanne'));
    await phone.waitForControl('common.tabs.care');
    await phone.press(...keys);
    await phone.captureNow(name);
  });
}

test('server errors', async ({ phone, page }) => {
  const failRequests = (pattern: string) =>
    page.route(SERVER_URL + pattern, (route) => route.fulfill({ status: 503 }));
  await failRequests('/dossiers');
  await phone.launchAs(getSampleLogin('sanne'));
  await phone.capture('picker-error');
  await page.unrouteAll();
  await failRequests('/media/**');
  await phone.captureSteps([
    ['scans-error', 'common.retry', 'care.home.scans'],
    ['gallery-error', 'care.scanKinds.twenty_week'],
    ['document-error', CLOSE, BACK, 'care.home.documents', 'care.documents.pregnancyCard'],
  ]);
  await failRequests('/dossiers');
  await phone.callDevice('receivePush()');
  await phone.callDevice('settings.canOpenUrls = false');
  await phone.captureSteps([
    ['home-sync-failed', CLOSE, BACK],
    ['practice-address-copied', 'care.home.practice', 'care.practice.address'],
  ]);
});
