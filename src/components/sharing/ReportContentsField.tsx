import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/lib/count';
import { findPhotoPairs, MAX_PHOTO_PAIR_COUNT } from '@/lib/pdf/photoPairs';
import type { Session } from '@/lib/sessions/session';
import type { ReportFormat } from '@/store/export/exportFile';
import { Row } from '../Row';
import { Switch } from '../Switch';
import type { ReportContents } from './useReportExport';

interface ReportContentsFieldProps {
  sessions: readonly Session[];
  format: ReportFormat;
  contents: ReportContents;
  onChange: (contents: ReportContents) => void;
}

function describePairs(pairCount: number): string {
  return pairCount > MAX_PHOTO_PAIR_COUNT
    ? `Latest ${MAX_PHOTO_PAIR_COUNT} pairs`
    : formatCount(pairCount, 'pair');
}

/** Shows a switch for each optional part that the file would have. */
export function ReportContentsField({
  sessions,
  format,
  contents,
  onChange,
}: ReportContentsFieldProps): ReactNode {
  const pairCount = format === 'pdf' ? findPhotoPairs(sessions).length : 0;
  const noteCount = sessions.filter(({ notes }) => notes !== '').length;
  if (pairCount === 0 && noteCount === 0) return null;

  return (
    <View className="rounded-3xl bg-background py-1">
      {pairCount > 0 && (
        <Row glyph={Images} title="Photos" description={describePairs(pairCount)}>
          <Switch
            accessibilityLabel="Include photos"
            isOn={contents.includesPhotos}
            onChange={(includesPhotos) => onChange({ ...contents, includesPhotos })}
          />
        </Row>
      )}
      {noteCount > 0 && (
        <Row
          glyph={NotebookPen}
          title="Notes"
          description={`In ${formatCount(noteCount, 'session')}`}
        >
          <Switch
            accessibilityLabel="Include notes"
            isOn={contents.includesNotes}
            onChange={(includesNotes) => onChange({ ...contents, includesNotes })}
          />
        </Row>
      )}
    </View>
  );
}
