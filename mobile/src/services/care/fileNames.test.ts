import { createReadableFileName } from './fileNames';

test.each([
  ['Zwangerschapskaart', 'Zwangerschapskaart.pdf'],
  ['Uitslag "NIPT" 1/2', 'Uitslag NIPT 1 2.pdf'],
  ['Uitslag [kopie] 10^9', 'Uitslag kopie 10 9.pdf'],
  ['بطاقة الحمل', 'بطاقة الحمل.pdf'],
  ['../../tokens', 'tokens.pdf'],
  ['Report.PDF', 'Report.pdf'],
  ['Two\nlines', 'Two lines.pdf'],
  ['???', 'Kiem.pdf'],
  ['孕'.repeat(200), `${'孕'.repeat(60)}.pdf`],
])('the file name for %j is %j', (name, expectedFileName) => {
  expect(createReadableFileName(name, 'pdf')).toBe(expectedFileName);
});
