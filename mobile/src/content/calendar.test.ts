import { LANGUAGES } from '@kiem/common/languages';

import { CALENDAR_WEEKS, loadCalendarContent } from './calendar';
import { getComparisonKey } from './comparisons';

const TEXT_FIELDS = ['title', 'baby', 'you', 'arrange'] as const;

describe.each(LANGUAGES)('the calendar in %s', (language) => {
  const { comparisons, weeks } = loadCalendarContent(language);

  it('lists weeks 1 to 42 in order', () => {
    expect(weeks.map(({ week }) => week)).toEqual(CALENDAR_WEEKS);
  });

  it.each(TEXT_FIELDS)('has a distinct "%s" text for each week', (field) => {
    const texts = weeks.map((entry) => entry[field].trim()).filter(Boolean);

    expect(new Set(texts).size).toBe(42);
  });

  it('has a text for exactly the comparisons that the weeks show', () => {
    expect(new Set(Object.keys(comparisons))).toEqual(
      new Set(CALENDAR_WEEKS.map(getComparisonKey)),
    );
  });
});

it('has no paragraph that two languages share', () => {
  const paragraphs = LANGUAGES.flatMap((language) =>
    loadCalendarContent(language).weeks.flatMap(({ baby, you, arrange }) => [baby, you, arrange]),
  );

  expect(new Set(paragraphs).size).toBe(paragraphs.length);
});

it.each([
  [1, 'bud'],
  [3, 'bud'],
  [4, 'poppySeed'],
  [17, 'pear'],
  [18, 'pear'],
  [42, 'watermelon'],
])('shows week %i with the comparison %s', (week, expected) => {
  expect(getComparisonKey(week)).toBe(expected);
});
