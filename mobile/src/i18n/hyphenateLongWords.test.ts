import { hyphenateLongWords } from './hyphenateLongWords';

test.each([
  ['de', 'Deine Ultraschalluntersuchung', 'Deine Ul|tra|schall|un|ter|su|chung'],
  ['nl', 'Je zwangerschapskaart', 'Je zwan|ger|schaps|kaart'],
  ['uk', 'Zwangerschapskaart', 'Zwan|ger|schaps|kaart'],
  ['nl', 'Mail verloskundigen@example.org', 'Mail verloskundigen@example.org'],
  ['nl', 'Ga naar zwangerschapsmail.nl', 'Ga naar zwangerschapsmail.nl'],
  ['zh', '这里会显示助产士与你分享的所有文件', '这里会显示助产士与你分享的所有文件'],
] as const)('in %s, "%s" may break as "%s"', (language, text, expected) => {
  expect(hyphenateLongWords(text, language, 10).replaceAll('\u00AD', '|')).toBe(expected);
});
