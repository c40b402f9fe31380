import { createFile, createImage, createPdf } from '../../support/files';
import { test } from '../../support/fixtures';
import { addDocument } from '../../support/media';
import { createEmail, getDate } from '../../support/practice';
import { inviteStaff } from '../../support/staff';
import { getSampleUrl, SAMPLE_ADMIN } from './samplePractice';
import {
  captureConsole,
  fillField,
  interceptRequests,
  runSteps,
  submitLogin,
  waitForText,
  type Step,
} from './steps';

/** A path in the practice, and the steps from there. */
type State = [path: string, ...steps: Step[]];

const SANNE = 'clients/{Sanne}';
const EDIT_DETAILS = ['Gegevens bewerken', fillField('Voornaam', 'Susanne')];

const reloadPage = (page) => page.reload();
// Chromium's PDF viewer draws in a frame that Playwright cannot observe.
const waitForPdfViewer = (page) => page.waitForTimeout(5000);
const stallRequests = (pattern) => interceptRequests(pattern, () => {});
const abortRequests = (pattern) => interceptRequests(pattern, (route) => route.abort());
const refuseEdit = interceptRequests('dossiers/*', (route) =>
  route.request().method() === 'PUT'
    ? route.fulfill({ status: 409, json: { code: 'version_conflict', fields: {} } })
    : route.fallback(),
);
const addFiles = async (page) =>
  page
    .getByRole('dialog')
    .locator('[type=file]')
    .setInputFiles([
      await createImage('profiel.jpg'),
      createFile('groot.jpg', Buffer.alloc(21 * 1024 * 1024)),
    ]);

// These leave the sample data unchanged, because the app's screenshots read it too.
const SAMPLE_STATES: Record<string, State> = {
  'agenda-loading': ['agenda', stallRequests('{agenda?*,attention}'), reloadPage],
  'agenda-error': [
    'agenda',
    abortRequests('{agenda?*,attention}'),
    reloadPage,
    waitForText('Geen verbinding'),
  ],
  'agenda-client-picker': ['agenda', 'Nieuwe afspraak'],
  'clients-loading': ['clients', stallRequests('dossiers?*'), reloadPage],
  'clients-no-results': ['clients', fillField('Zoek op naam, e-mail of telefoon', 'Xander')],
  'clients-invite-open': ['clients?filter=invite_open'],
  'clients-archived': ['clients?filter=archived'],
  'new-dossier': ['clients', 'Nieuw dossier'],
  'new-dossier-invalid': [
    'clients',
    'Nieuw dossier',
    fillField('Startdatum', '31-2-27'),
    'Aanmaken en uitnodigen',
  ],
  'new-dossier-duplicate': [
    'clients',
    'Nieuw dossier',
    fillField('Startdatum', getDate(-60)),
    fillField('E-mail', 'sanne@example.org'),
  ],
  'dossier-loading': [SANNE, stallRequests('dossiers/*'), reloadPage],
  'dossier-not-found': ['clients/unknown'],
  'dossier-archived': ['clients/{Eva}'],
  'dossier-new-pregnancy': ['clients/{Eva}', 'Nieuwe zwangerschap'],
  'dossier-conflict': [SANNE, ...EDIT_DETAILS, refuseEdit, 'Opslaan'],
  'dossier-discard': [SANNE, ...EDIT_DETAILS, 'Annuleren'],
  'dossier-stale': [
    SANNE,
    ...EDIT_DETAILS,
    abortRequests('dossiers/*'),
    'Opslaan',
    waitForText('Vernieuwen is niet gelukt'),
  ],
  'dossier-session-ended': [
    SANNE,
    ...EDIT_DETAILS,
    (page) => page.request.post('/auth/logout', { data: {} }),
    'Opslaan',
    waitForText('is bewaard'),
  ],
  'dossier-end-care': [SANNE, 'Zorg beëindigen'],
  'dossier-export': [SANNE, 'Dossier exporteren'],
  'invite-none': ['clients/{Iris}'],
  'invite-undelivered': ['clients/{Olena}'],
  'invite-blocked': ['clients/{Femke}'],
  'invite-revoke': ['clients/{Maud}', 'Intrekken'],
  'invite-unlink': [SANNE, 'Account ontkoppelen'],
  'appointment-next-checkup': [SANNE, 'Volgende controle plannen'],
  'appointment-invalid': [SANNE, 'Toevoegen', 'Echo', fillField('Tijd', '25'), 'Opslaan'],
  'appointment-menu': [SANNE, 'Acties voor'],
  'appointment-delete': [SANNE, 'Acties voor', 'Verwijderen'],
  'appointment-selection': [SANNE, 'Alles selecteren'],
  'scan-new': [`${SANNE}/scans`, 'Nieuwe echo'],
  'scan-preview': [`${SANNE}/scans`, 'bekijken'],
  'scan-delete': [`${SANNE}/scans`, 'Acties voor', 'Verwijderen'],
  'scan-add-to-shared': [`${SANNE}/scans`, 'Beelden toevoegen'],
  'scan-upload': [
    `${SANNE}/scans`,
    stallRequests('images'),
    'Beelden toevoegen',
    'Beelden toevoegen',
    addFiles,
  ],
  'scan-upload-stop': [
    `${SANNE}/scans`,
    stallRequests('images'),
    'Beelden toevoegen',
    'Beelden toevoegen',
    addFiles,
    'Uploaden stoppen',
  ],
  'document-preview': [`${SANNE}/documents`, 'bekijken', waitForPdfViewer],
  'document-edit': [`${SANNE}/documents`, 'Acties voor', /^Bewerken/],
  'document-delete': [`${SANNE}/documents`, 'Acties voor', 'Verwijderen'],
  'document-upload': [`${SANNE}/documents`, 'Nieuwe zwangerschapskaart'],
  'deleted-items-empty': [`${SANNE}/documents`, 'Verwijderde items'],
  'profile-invalid': ['profile', fillField('Postcode', '12'), 'Opslaan'],
  'staff-invite': ['staff', 'Collega uitnodigen'],
  'staff-role': ['staff', 'Acties voor', 'Rol wijzigen'],
  'staff-remove': ['staff', 'Acties voor', 'Uit praktijk verwijderen'],
  'access-log-empty': ['access-log', fillField('Tot en met', '1-1-2020')],
};

// These run in a new practice, whose archived dossier has two cards and a deleted document.
const NEW_PRACTICE_STATES: Record<string, State> = {
  'agenda-empty': ['agenda'],
  'clients-empty': ['clients'],
  'scans-empty': [`${SANNE}/scans`],
  'documents-empty': [
    `${SANNE}/documents`,
    interceptRequests('documents', (route) => route.fulfill({ json: [] })),
    reloadPage,
  ],
  'appointments-empty': [SANNE, 'Zorg hervatten'],
  'dossier-adjusted': [
    SANNE,
    'Gegevens bewerken',
    fillField('Uitgerekende datum', getDate(141)),
    'Opslaan',
  ],
  'dossier-undo': [SANNE, 'Zorg hervatten', 'Zorg beëindigen', 'Zorg beëindigen'],
  'document-replace-card': [`${SANNE}/documents`, 'Nieuwe kaart delen'],
  'deleted-items': [`${SANNE}/documents`, 'Verwijderde items'],
  'deleted-items-purge': [`${SANNE}/documents`, 'Verwijderde items', 'Definitief wissen'],
  'staff-open-invite': ['staff'],
  'staff-revoke-invite': ['staff', 'Acties voor collega', 'Intrekken'],
};

async function captureState(page, name, url, login, steps) {
  await page.goto(url);
  await runSteps(page, [submitLogin(login), waitForText('Praktijkprofiel'), ...steps]);
  await captureConsole(page, `states/${name}`);
}

for (const [name, [path, ...steps]] of Object.entries(SAMPLE_STATES)) {
  test(`console state ${name}`, async ({ page, publicApi }) => {
    await captureState(page, name, await getSampleUrl(publicApi, path), SAMPLE_ADMIN, steps);
  });
}

for (const [name, [path, ...steps]] of Object.entries(NEW_PRACTICE_STATES)) {
  test(`console state ${name}`, async ({ page, practice, inbox }) => {
    const api = await practice.getApi();
    const dossier = await practice.createDossier();
    const pdf = await createPdf(page, 'Verwijsbrief.pdf');
    const kind = 'pregnancy_card';
    await addDocument(practice, dossier, pdf, { title: 'Oude kaart', kind, shared: true });
    await addDocument(practice, dossier, pdf, { title: 'Nieuwe kaart', kind });
    const documentId = await addDocument(practice, dossier, pdf);
    await api.send('DELETE', `/dossiers/${dossier.id}/documents/${documentId}`);
    await practice.endCare(dossier);
    await inviteStaff(practice, inbox, createEmail('collega'));

    const url = practice.getUrl(path.replace('{Sanne}', dossier.id));
    await captureState(page, name, url, practice.logins.admin, steps);
  });
}
