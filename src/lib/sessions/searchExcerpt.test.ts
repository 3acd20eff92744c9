import { buildSession } from '@test/builders';
import { findSearchExcerpt } from './searchExcerpt';
import type { Session } from './session';

/** Puts each match in square brackets. */
function formatExcerpt(fields: Partial<Session>, query: string) {
  return findSearchExcerpt(buildSession(fields), query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

const LONG_NOTES = 'Roots run in under the fence and all along the path to the gate. Bring a fork.';

describe('findSearchExcerpt', () => {
  it.each([
    ['NETTLE', 'Nettles by the door', '[Nettle]s by the door'],
    ['ground elder', 'Some Ground-elder too', 'Some [Ground-elder] too'],
    ['dock roots', ' Dock\n\nroots ', '[Dock roots]'],
    ['gate', 'Dock -- by the gate', 'Dock -- by the [gate]'],
    ['laka', 'Große Straße, Łąka', 'Große Straße, [Łąka]'],
    ['cafe', 'Le cafe\u0301 noir', 'Le [cafe\u0301] noir'],
    ['dock', '🌱🌱dock🌱', '🌱🌱[dock]🌱'],
  ])('marks %j in the original spelling of %j', (query, notes, expectedExcerpt) => {
    expect(formatExcerpt({ notes }, query)).toBe(expectedExcerpt);
  });

  it('truncates the preceding text at a word boundary', () => {
    expect(formatExcerpt({ notes: LONG_NOTES }, 'gate')).toBe(
      '…the path to the [gate]. Bring a fork.',
    );
  });

  it('truncates preceding text without spaces by code point', () => {
    expect(formatExcerpt({ notes: `${'🌱'.repeat(50)}スギナ` }, 'スギナ')).toBe(
      `…${'🌱'.repeat(20)}[スギナ]`,
    );
  });

  it('truncates the text between two matching words', () => {
    expect(formatExcerpt({ notes: LONG_NOTES }, 'gate roots')).toBe(
      '[Roots]… the path to the [gate]. Bring a fork.',
    );
  });

  it('does not repeat text for overlapping words', () => {
    expect(formatExcerpt({ notes: 'Taproots' }, 'taproot roo')).toBe('[Taproot]s');
  });

  it('omits the words that the plot or weed type contains', () => {
    expect(formatExcerpt({ notes: '3 buckets of roots' }, 'bed 3 roots')).toBe(
      '3 buckets of [roots]',
    );
  });

  it('uses herbicideProduct when the notes do not match', () => {
    expect(formatExcerpt({ notes: 'No wind', herbicideProduct: 'Glyphosate 360' }, 'glyph')).toBe(
      '[Glyph]osate 360',
    );
  });

  it.each(['bed 3', ''])('is empty for the query %j, which the notes do not match', (query) => {
    expect(formatExcerpt({ notes: '3 buckets from this bed' }, query)).toBe('');
  });
});
