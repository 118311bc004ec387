import { assert, property, string } from 'fast-check';

import { buildFileName } from './fileName';

test.each([
  ['Feed pump P-2', 'Report - Feed pump P-2.pdf'],
  ['Ölpumpe 冷却泵 पंप', 'Report - Ölpumpe 冷却泵 पंप.pdf'],
  ['../a/b\\c: "50%" #1?', 'Report - a b c 50 1.pdf'],
  ['⚙️ …', 'Report.pdf'],
])('the part %j gives %j', (part, expected) => {
  expect(buildFileName(['Report', part], 'pdf')).toBe(expected);
});

test('any text gives a name without reserved characters, within 255 bytes', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      const fileName = buildFileName(['DEMO Alignment report', text + '𠀀'.repeat(60), '2026-03-12 0930'], 'pdf');
      expect(fileName).toMatch(/^[^\p{C}/\\:*?"<>|#%.]+\.pdf$/u);
      expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
