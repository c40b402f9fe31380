import { screen } from '@testing-library/react-native';

import { createMemoryApi } from '../../../../dev/memoryApi/createMemoryApi';
import { buildPractice, getInstantFromNow } from '../../../../dev/memoryApi/factories';
import { createClientFixture, launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons } from '../../../../dev/testing/interactions';

async function openUrgentHelp(dossierFields: object = {}) {
  const api = createMemoryApi();
  const account = api.addAccount();
  api.addDossier(account, dossierFields);
  const app = await renderApp({ api, account });
  await pressButtons('Urgent? Call your midwife');
  return app;
}

test.each([
  [/^Address/, /Lindelaan%2012/],
  [/^Phone/, /^tel:\+31301234567$/],
  [/^E-mail/, /^mailto:info(@|%40)delinde.example$/],
])('the row %s opens its app', async (name, expectedUrl) => {
  const { phone } = await renderApp(createClientFixture());

  await pressButtons(/^My practice/, name);

  expect(phone.log.openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
});

test('without a maps app the address is copied, with a message', async () => {
  const { phone } = await renderApp({ ...createClientFixture(), canOpenUrls: false });

  await pressButtons(/^My practice/, /^Address/);

  expect(await screen.findByText(/The address has been copied/)).toBeOnTheScreen();
  expect(phone.log.copiedTexts).toEqual(['Lindelaan 12, 3511 AB Utrecht']);
});

describe('urgent help', () => {
  test.each([
    ['Call 06 12345678', 'tel:+31612345678'],
    ['Call 112', 'tel:112'],
  ])('"%s" dials with one tap', async (name, expectedUrl) => {
    const { phone } = await openUrgentHelp();

    await pressButtons(name);

    expect(phone.log.openedUrls).toEqual([expectedUrl]);
  });

  test('dials the urgent number after a launch while offline', async () => {
    const { phone } = await renderApp(createClientFixture());
    await screen.findByRole('button', { name: /^Appointments/ });
    await screen.unmount();
    phone.setOffline(true);
    await launchApp(phone);
    await screen.findByText(/^Offline/);

    await pressButtons('Urgent? Call your midwife', 'Call 06 12345678');

    expect(phone.log.openedUrls).toEqual(['tel:+31612345678']);
  });

  test('without an urgent number, offers the office number and no day and night', async () => {
    await openUrgentHelp({
      practice: buildPractice({ urgentPhone: null, urgentPhoneDisplay: null }),
    });

    expect(screen.getByRole('button', { name: 'Call 030 123 4567' })).toBeOnTheScreen();
    expect(screen.queryByText(/day and night/)).not.toBeOnTheScreen();
  });

  test("shows the practice's own text", async () => {
    await openUrgentHelp({ practice: buildPractice({ whenToCall: 'Bel bij twijfel altijd.' }) });

    expect(screen.getByText('Bel bij twijfel altijd.')).toBeOnTheScreen();
  });

  test('does not mention a baby or labour once care has ended', async () => {
    await openUrgentHelp({ archivedAt: getInstantFromNow(-1) });

    expect(screen.getByText('You have a fever')).toBeOnTheScreen();
    expect(screen.queryByText(/baby|labour|contractions/i)).not.toBeOnTheScreen();
  });
});
