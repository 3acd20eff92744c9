import { createTextFile } from './textFile.service';

const file = createTextFile('test.txt');

beforeEach(file.deleteFile);

describe('TextFile', () => {
  it('returns null for a missing file', () => {
    expect(file.readText()).toBeNull();
  });

  it('replaces the previous text', () => {
    file.writeText('first');
    file.writeText('second');

    expect(file.readText()).toBe('second');
  });

  it('deletes the file', () => {
    file.writeText('text');

    file.deleteFile();

    expect(file.readText()).toBeNull();
  });
});
