import { buildPhoto, buildSession } from '@test/builders';
import { sessionSchema, type Session } from './session';

function getErrorMessages(overrides: Partial<Session>) {
  return (
    sessionSchema.safeParse(buildSession(overrides)).error?.issues.map(({ message }) => message) ??
    []
  );
}

describe('sessionSchema', () => {
  it('trims plot and weedType', () => {
    expect(
      sessionSchema.parse(buildSession({ plot: ' Bed 3 ', weedType: '\tDock\n' })),
    ).toMatchObject({ plot: 'Bed 3', weedType: 'Dock' });
  });

  it('rejects a blank weedType', () => {
    expect(getErrorMessages({ weedType: '   ' })).toEqual(['Enter a weed type.']);
  });

  it('accepts a plot of 60 emoji', () => {
    expect(getErrorMessages({ plot: '🌱'.repeat(60) })).toEqual([]);
  });

  it('rejects a plot of 61 letters', () => {
    expect(getErrorMessages({ plot: 'a'.repeat(61) })).toEqual([
      'Plot can be at most 60 characters.',
    ]);
  });

  it('accepts notes of 2,000 emoji', () => {
    expect(getErrorMessages({ notes: '🌱'.repeat(2000) })).toEqual([]);
  });

  it('rejects notes of 2,001 letters', () => {
    expect(getErrorMessages({ notes: 'a'.repeat(2001) })).toEqual([
      'Notes can be at most 2,000 characters.',
    ]);
  });

  it('rejects endAt equal to startAt', () => {
    expect(getErrorMessages({ startAt: '2027-06-18T09:00Z', endAt: '2027-06-18T09:00Z' })).toEqual([
      'End time must be after start time.',
    ]);
  });

  it.each([0, 1.5, 1000])('rejects peopleCount %d', (peopleCount) => {
    expect(getErrorMessages({ peopleCount })).toEqual([
      'People must be a whole number from 1 to 999.',
    ]);
  });

  it('accepts peopleCount 999', () => {
    expect(getErrorMessages({ peopleCount: 999 })).toEqual([]);
  });

  it('rejects a herbicideProduct of 101 letters', () => {
    expect(getErrorMessages({ herbicideProduct: 'a'.repeat(101) })).toEqual([
      'Product can be at most 100 characters.',
    ]);
  });

  it('rejects isUntimed with an endAt', () => {
    expect(getErrorMessages({ isUntimed: true })).toEqual([
      "A session that isn't timed can't have an end time.",
    ]);
  });

  it('rejects a fileUri outside the photo directory', () => {
    const photo = buildPhoto({ sessionId: 'a', fileUri: 'photos/../mmkv/tilth.jpg' });

    expect(sessionSchema.safeParse(buildSession({ id: 'a', photos: [photo] })).success).toBe(false);
  });
});
