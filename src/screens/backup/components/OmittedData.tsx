import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { UnreadableDataNotice } from '@/components/unreadableData/UnreadableDataNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatCount } from '@/lib/count';
import { selectUnreadableDataSummary } from '@/store/unreadableData/unreadableData.selectors';

export function OmittedData({ missingPhotoCount }: { missingPhotoCount: number }): ReactNode {
  const hasUnreadableData = useAppSelector(selectUnreadableDataSummary) !== null;

  // UnreadableDataNotice stays mounted, so that its sheet can close after deleting the data.
  return (
    <>
      {(hasUnreadableData || missingPhotoCount > 0) && <SectionLabel title="Not in this backup" />}
      <UnreadableDataNotice />
      {missingPhotoCount > 0 && (
        <RowGroup>
          <Row
            glyph={ImageOff}
            tone="warning"
            title={`${formatCount(missingPhotoCount, 'photo')} couldn't be found`}
            description="No longer on this phone"
          />
        </RowGroup>
      )}
    </>
  );
}
