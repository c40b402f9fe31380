import { formatDate } from './formatDate';

test.each([
  ['nl', 'donderdag 14 januari 2027', 'januari 2027'],
  ['en', 'Thursday 14 January 2027', 'January 2027'],
  ['tr', '14 Ocak 2027 Perşembe', 'Ocak 2027'],
  ['ar', 'الخميس، 14 يناير 2027', 'يناير 2027'],
  ['pl', 'czwartek, 14 stycznia 2027', 'styczeń 2027'],
  ['de', 'Donnerstag, 14. Januar 2027', 'Januar 2027'],
  ['fr', 'jeudi 14 janvier 2027', 'janvier 2027'],
  ['es', 'jueves, 14 de enero de 2027', 'enero de 2027'],
  ['zh', '2027年1月14日 星期四', '2027年1月'],
  ['uk', 'четвер, 14 січня 2027', 'січень 2027'],
] as const)('formats a date and a month in %s', (language, expectedDate, expectedMonth) => {
  expect(formatDate('2027-01-14', 'weekdayDate', language)).toBe(expectedDate);
  expect(formatDate('2027-01-14', 'monthYear', language)).toBe(expectedMonth);
});
