import { buildSelection } from '@test/reportExports';
import { getReportFileName } from './exportFile';

describe('getReportFileName', () => {
  it.each([
    [null, 'weeding-report-apr-jun-2027.pdf'],
    ['Bed 3', 'bed-3-weeding-report-apr-jun-2027.pdf'],
    ['../a/b:c', 'a-b-c-weeding-report-apr-jun-2027.pdf'],
    ['🌱', 'weeding-report-apr-jun-2027.pdf'],
  ])('for subject %s returns %s', (subject, expectedName) => {
    expect(getReportFileName(buildSelection([], { subject }), 'pdf')).toBe(expectedName);
  });
});
