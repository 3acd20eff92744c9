import { getTrendColumns } from './trendColumns';

describe('getTrendColumns', () => {
  it('fills six columns with placeholders', () => {
    expect(getTrendColumns(1, 288, 1)).toEqual({ columnWidth: 44, placeholderCount: 5 });
  });

  it('omits the placeholders that do not fit at a large fontScale', () => {
    expect(getTrendColumns(1, 288, 2)).toEqual({ columnWidth: 88, placeholderCount: 2 });
  });

  it('shows five and a half of 12 columns in a chartWidth of 287', () => {
    expect(getTrendColumns(12, 287, 1)).toEqual({ columnWidth: 50, placeholderCount: 0 });
  });

  it('does not narrow the columns at a fontScale below 1', () => {
    expect(getTrendColumns(12, 287, 0.8).columnWidth).toBe(50);
  });
});
