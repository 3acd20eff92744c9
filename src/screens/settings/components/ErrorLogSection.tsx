import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useErrorLogExport } from '@/hooks/useErrorLogExport';

export function ErrorLogSection(): ReactNode {
  const shareErrorLog = useErrorLogExport();

  return (
    <RowGroup>
      <ButtonRow
        glyph={LifeBuoy}
        title="Share error log"
        description="To report a problem. It holds none of your text or photos."
        onPress={shareErrorLog}
      />
    </RowGroup>
  );
}
