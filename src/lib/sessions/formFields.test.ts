import { buildSession } from '@test/builders';
import { getFormSchema, getRepeatedFields, normalizeFormFields } from './formFields';
import type { Session } from './session';

describe('getRepeatedFields', () => {
  it('returns the names, method, peopleCount and herbicide details only', () => {
    const session = buildSession({
      method: 'herbicide',
      notes: 'Windy',
      endAt: null,
      isUntimed: true,
      peopleCount: 12,
      herbicideProduct: 'Glyphosate',
      herbicideRate: '20 ml/L',
      treatedArea: '40 m²',
    });

    expect(getRepeatedFields(session)).toEqual({
      plot: 'Bed 3',
      weedType: 'Bindweed',
      method: 'herbicide',
      peopleCount: 12,
      herbicideProduct: 'Glyphosate',
      herbicideRate: '20 ml/L',
      treatedArea: '40 m²',
    });
  });
});

describe('normalizeFormFields', () => {
  it.each([
    ['Bindweed, ', 'Bindweed'],
    ['Dock, Moss, dock', 'Dock, Moss'],
    ['Dock,Moss', 'Dock,Moss'],
    ['スギナ、ドクダミ', 'スギナ、ドクダミ'],
  ])('normalizes a changed weedType %j to %j', (weedType, expectedWeedType) => {
    expect(normalizeFormFields(buildSession({ weedType }), undefined).weedType).toBe(
      expectedWeedType,
    );
  });

  it('keeps an unchanged weedType', () => {
    const session = buildSession({ weedType: 'Dock, dock,' });

    expect(normalizeFormFields(session, session).weedType).toBe('Dock, dock,');
  });

  it('clears herbicideProduct for another method', () => {
    const fields = buildSession({ method: 'hoeing', herbicideProduct: 'Glyphosate' });

    expect(normalizeFormFields(fields, undefined).herbicideProduct).toBe('');
  });
});

describe('getFormSchema', () => {
  function getErrorMessages(fields: Session, storedFields?: Session) {
    const { error } = getFormSchema(fields, storedFields).safeParse(fields);
    return error?.issues.map(({ message }) => message) ?? [];
  }

  it('rejects a new plot of invisible characters', () => {
    expect(getErrorMessages(buildSession({ plot: '\u200b\u3164' }))).toEqual(['Enter a plot.']);
  });

  it('rejects a weedType that was changed to commas only', () => {
    expect(getErrorMessages(buildSession({ weedType: ', ,' }), buildSession())).toEqual([
      'Enter a weed type.',
    ]);
  });

  it('accepts unchanged names without visible text', () => {
    const session = buildSession({ plot: '\u200b', weedType: ',' });

    expect(getErrorMessages(session, session)).toEqual([]);
  });

  it('rejects endAt before startAt', () => {
    expect(getErrorMessages(buildSession({ endAt: '2027-06-17T09:00Z' }))).toEqual([
      'End time must be after start time.',
    ]);
  });
});
