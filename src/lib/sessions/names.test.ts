import { joinWeedTypes, splitWeedTypes } from './names';

describe('splitWeedTypes', () => {
  it.each([
    ['Bindweed', ['Bindweed']],
    ['Bindweed, couch grass', ['Bindweed', 'couch grass']],
    ['Dock,, dock ,', ['Dock']],
    ['スギナ、ドクダミ', ['スギナ', 'ドクダミ']],
    [', \u200b', []],
  ])('splits %j', (weedType, expectedNames) => {
    expect(splitWeedTypes(weedType)).toEqual(expectedNames);
  });
});

describe('joinWeedTypes', () => {
  it('omits a repeated weed', () => {
    expect(joinWeedTypes(['Dock', 'Nettle', 'dock'])).toBe('Dock, Nettle');
  });
});
