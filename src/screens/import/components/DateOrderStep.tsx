import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { ActionBarButton } from '@/components/ActionBarButton';
import { EmptyState } from '@/components/EmptyState';
import { StepLayout } from '@/layouts/steps/StepLayout';
import type { DateOrderError } from '@/lib/csv/dateOrder';
import type { DateOrder } from '@/lib/csv/dateText';
import { DateOrderOptions } from './DateOrderOptions';

interface DateOrderStepProps {
  error: DateOrderError;
  onSelect: (dateOrder: DateOrder) => void;
}

/** No order is preselected, because the file gives no reason to prefer one. */
export function DateOrderStep({ error, onSelect }: DateOrderStepProps): ReactNode {
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const previewButton = (
    <ActionBarButton
      label="Preview"
      isDisabled={dateOrder === null}
      onPress={() => {
        if (dateOrder) onSelect(dateOrder);
      }}
    />
  );

  return (
    <StepLayout title="Choose the date order" actions={previewButton}>
      <EmptyState glyph={CalendarDays} title="Which date is this?" description={error.message}>
        <DateOrderOptions
          sample={error.sample}
          selectedValue={dateOrder}
          className="self-stretch bg-surface"
          onSelect={setDateOrder}
        />
      </EmptyState>
    </StepLayout>
  );
}
