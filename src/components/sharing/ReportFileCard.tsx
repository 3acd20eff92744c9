import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import { formatSessionSummary } from '@/lib/sessions/sessionSummary';
import type { ReportFormat } from '@/store/export/exportFile';
import { Text } from '../Text';

/** Returns three dashes at the coordinate y. */
function createCellRowPath(y: number): string {
  return `M10 ${y}h7m7.5 0h7m7.5 0h7`;
}

const FORMAT_STYLES = {
  pdf: {
    description: 'A document to print or send',
    accentPath: 'M10 13h18M10 38h36M10 46h26M10 54h17M10 62h9',
    mutedPath: `${createCellRowPath(24)}M10 46h36M10 54h36M10 62h36`,
  },
  csv: {
    description: 'Every session, for a spreadsheet',
    accentPath: 'M10 13h36',
    mutedPath: [23, 33, 43, 53, 63].map(createCellRowPath).join(''),
  },
} satisfies Record<ReportFormat, object>;

interface ReportFileCardProps {
  selection: ReportSelection;
  format: ReportFormat;
}

/** Summarizes the file, beside a drawing of its first page. */
export function ReportFileCard({ selection, format }: ReportFileCardProps): ReactNode {
  const { description, accentPath, mutedPath } = FORMAT_STYLES[format];
  const pageColor = useColor('highlight-foreground');
  const lineColor = useColor('highlight');
  const lineProps = { stroke: lineColor, strokeWidth: 4, strokeLinecap: 'round' } as const;

  return (
    <View className="flex-row items-center gap-4 rounded-3xl bg-highlight p-4">
      <View aria-hidden>
        <Svg width={56} height={76}>
          <Rect width={56} height={76} rx={8} fill={pageColor} />
          <Path d={mutedPath} strokeOpacity={0.18} {...lineProps} />
          <Path d={accentPath} {...lineProps} />
        </Svg>
      </View>
      <View className="flex-1 gap-0.5">
        {selection.subject !== null && (
          <Text variant="label" className="text-highlight-foreground">
            {selection.subject}
          </Text>
        )}
        <Text variant="subheading" className="text-highlight-foreground">
          {selection.periodLabel}
        </Text>
        <Text className="font-semibold text-sm text-highlight-accent">
          {formatSessionSummary(selection.sessions)}
        </Text>
        <Text className="text-sm text-highlight-foreground">{description}</Text>
      </View>
    </View>
  );
}
