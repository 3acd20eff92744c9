import { readFileSync } from 'node:fs';
import { APP_MARK } from './appMark';

const SHAPE_PATTERN = /\b(d|fill|stroke)="[^"]*"/g;

it('APP_MARK has the paths and colours of app-mark.svg', () => {
  const source = readFileSync('src/assets/app-mark.svg', 'utf8');

  expect(APP_MARK.markup.match(SHAPE_PATTERN)).toEqual(source.match(SHAPE_PATTERN));
});
