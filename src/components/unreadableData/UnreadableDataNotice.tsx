import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSheetControl } from '@/hooks/useSheetControl';
import { selectUnreadableDataSummary } from '@/store/unreadableData/unreadableData.selectors';
import { ButtonRow } from '../Row';
import { RowGroup } from '../RowGroup';
import { UnreadableDataSheet } from './UnreadableData.sheet';

/** Renders nothing while every record is readable and every photo has a session. */
export function UnreadableDataNotice(): ReactNode {
  const summary = useAppSelector(selectUnreadableDataSummary);
  const sheet = useSheetControl();

  return (
    <>
      {summary !== null && (
        <RowGroup>
          <ButtonRow
            glyph={TriangleAlert}
            tone="warning"
            title={summary}
            description="Nothing was removed. Tap to review."
            onPress={sheet.open}
          />
        </RowGroup>
      )}
      {sheet.isOpen && <UnreadableDataSheet control={sheet} />}
    </>
  );
}
