/** Each size comparison with the first calendar week that shows it, in ascending order. */
const COMPARISONS = [
  { key: 'bud', firstWeek: 1 },
  { key: 'poppySeed', firstWeek: 4 },
  { key: 'pea', firstWeek: 7 },
  { key: 'blueberry', firstWeek: 8 },
  { key: 'raspberry', firstWeek: 9 },
  { key: 'cherry', firstWeek: 10 },
  { key: 'strawberry', firstWeek: 11 },
  { key: 'fig', firstWeek: 12 },
  { key: 'plum', firstWeek: 13 },
  { key: 'lemon', firstWeek: 14 },
  { key: 'peach', firstWeek: 15 },
  { key: 'pear', firstWeek: 17 },
  { key: 'avocado', firstWeek: 19 },
  { key: 'mango', firstWeek: 21 },
  { key: 'aubergine', firstWeek: 23 },
  { key: 'coconut', firstWeek: 25 },
  { key: 'cauliflower', firstWeek: 27 },
  { key: 'pineapple', firstWeek: 30 },
  { key: 'melon', firstWeek: 33 },
  { key: 'pumpkin', firstWeek: 36 },
  { key: 'watermelon', firstWeek: 39 },
] as const;

export type ComparisonKey = (typeof COMPARISONS)[number]['key'];

export function getComparisonKey(week: number): ComparisonKey {
  return (COMPARISONS.findLast(({ firstWeek }) => firstWeek <= week) ?? COMPARISONS[0]).key;
}
