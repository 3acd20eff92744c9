import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['Bed 3', 'bed-3-2027-06-09.jpg'],
    ['Mare’s Łąka', 'mares-laka-2027-06-09.jpg'],
    ['../a/b:c%20?', 'a-b-c-20-2027-06-09.jpg'],
    ['スギナ', 'スギナ-2027-06-09.jpg'],
    ['🌱', '2027-06-09.jpg'],
    ['x'.repeat(60), `${'x'.repeat(40)}-2027-06-09.jpg`],
  ])('converts the part %s', (plot, expectedName) => {
    expect(createFileName([plot, '2027-06-09'], 'jpg')).toBe(expectedName);
  });
});
