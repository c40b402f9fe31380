import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../../dev/testing/interactions';
import { createClientFixture, launchApp, renderApp } from '../../../dev/testing/renderApp';
import { getCalendarWeek, loadCalendarContent } from '../../content/calendar';

const content = loadCalendarContent('en');

async function openExtras() {
  const app = await renderApp(createClientFixture());
  await pressTab('Extras');
  return app;
}

it('starts with all 42 weeks and does not select the week of the dossier', async () => {
  await openExtras();

  expect(
    await screen.findAllByRole('button', { name: /^Week \d+$/, selected: false }),
  ).toHaveLength(42);
});

it('shows the range, length and weight of a week in completed weeks', async () => {
  await openExtras();

  await pressButton('Week 21');

  expect(screen.getByText(/20\+0.* to .*20\+6/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Length, head to heel, about 26 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight, about 330 g')).toBeOnTheScreen();
});

it('shows no size around conception', async () => {
  await openExtras();

  await pressButton('Week 2');

  expect(screen.getByText(content.comparisons.bud)).toBeOnTheScreen();
  expect(screen.queryByText(/Length|Weight/)).toBeNull();
});

it('keeps the chosen topic when the week changes', async () => {
  await openExtras();
  await pressButton('Week 17');
  await pressTab('To arrange');

  await pressButton('Week 18');

  expect(screen.getByText(getCalendarWeek(content, 18).arrange)).toBeOnTheScreen();
});

it('jumps to a distant week through "All weeks"', async () => {
  await openExtras();
  await pressButton('Week 5');
  await pressButton('All weeks');

  await pressButton('Week 40');

  expect(await screen.findByText(getCalendarWeek(content, 40).baby)).toBeOnTheScreen();
});

it('remembers the week after a restart', async () => {
  const { phone } = await openExtras();
  await pressButton('Week 17');
  await screen.unmount();

  await launchApp(phone);
  await pressTab('Extras');

  expect(await screen.findByText(getCalendarWeek(content, 17).baby)).toBeOnTheScreen();
});

it.each([
  ['Open the website', ['https://zwangerschapsmail.nl/']],
  ['Cancel', []],
])('after the leaving notice, "%s" opens %j', async (answer, expectedUrls) => {
  const { phone } = await openExtras();
  await pressButton('Weekly e-mail');
  await screen.findByText('You are leaving the care environment');

  await pressButton(answer);

  expect(phone.log.browserUrls).toEqual(expectedUrls);
});
