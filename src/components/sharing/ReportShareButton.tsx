import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useSheetControl } from '@/hooks/useSheetControl';
import type { ReportSelection } from '@/lib/reports/reportSelection';
import { IconButton } from '../IconButton';
import { ShareReportSheet } from './ShareReport.sheet';

/** A header button that offers the PDF and the CSV file. */
export function ReportShareButton({ selection }: { selection: ReportSelection }): ReactNode {
  const sheet = useSheetControl();

  return (
    <>
      <IconButton
        glyph={Share}
        accessibilityLabel="Share report"
        isDisabled={selection.sessions.length === 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ShareReportSheet control={sheet} selection={selection} initialFormat="pdf" />
      )}
    </>
  );
}
