import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { formatSuggestion } from '@/lib/schedules/interval';
import { ButtonRow } from '../Row';
import { RowGroup } from '../RowGroup';

interface ScheduleOfferProps {
  suggestedDays: number | null;
  onPress: () => void;
}

export function ScheduleOffer({ suggestedDays, onPress }: ScheduleOfferProps): ReactNode {
  return (
    <RowGroup>
      <ButtonRow
        glyph={Repeat}
        title="Set a schedule"
        description={
          suggestedDays === null ? 'See when this plot is due.' : formatSuggestion(suggestedDays)
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
