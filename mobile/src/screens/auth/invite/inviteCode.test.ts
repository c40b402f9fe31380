import { formatInviteCode, normalizeInviteCode } from './inviteCode';

it.each([
  '7K4MQ2XD',
  '7k4m-q2xd',
  ' 7K4M Q2XD\n',
  '7K4M–Q2XD',
  '٧K٤M-Q٢XD',
  '７Ｋ４ＭＱ２ＸＤ',
  'https://kiem.example/invite?lang=nl#7K4MQ2XD',
])('normalizes %j', (text) => {
  expect(normalizeInviteCode(text)).toBe('7K4MQ2XD');
});

it('formats a code in two groups', () => {
  expect(formatInviteCode('7K4MQ2XD')).toBe('7K4M-Q2XD');
});
