import { MIN_CHANGE_POINT_COUNT } from './trend';

/** The minimum touch target. */
const MIN_COLUMN_WIDTH = 44;
export const CHART_EDGE_PADDING = 12;

interface TrendColumns {
  columnWidth: number;
  /** Empty columns for the sessions that a trend still needs, as far as they fit. */
  placeholderCount: number;
}

/** When the points do not fit, half a column stays visible, to show that the chart scrolls. */
export function getTrendColumns(
  pointCount: number,
  chartWidth: number,
  fontScale: number,
): TrendColumns {
  const minWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const innerWidth = chartWidth - 2 * CHART_EDGE_PADDING;
  const maxFittingCount = Math.floor(innerWidth / minWidth);
  if (pointCount <= maxFittingCount) {
    const columnCount = Math.max(pointCount, Math.min(MIN_CHANGE_POINT_COUNT, maxFittingCount));
    return { columnWidth: innerWidth / columnCount, placeholderCount: columnCount - pointCount };
  }

  const visibleWidth = chartWidth - CHART_EDGE_PADDING;
  const visibleCount = Math.floor(visibleWidth / minWidth - 0.5) + 0.5;
  return { columnWidth: visibleWidth / visibleCount, placeholderCount: 0 };
}
