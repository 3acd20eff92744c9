import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { DateOrder } from '@/lib/csv/dateText';
import { DateOrderRow } from './DateOrderRow';
import { listPreviewNotes } from './previewNotes';
import { RejectedRowsButton } from './RejectedRowsButton';
import type { ImportPreview } from '../../importStep';

interface PreviewDetailsProps {
  preview: ImportPreview;
  onDateOrderChange: (dateOrder: DateOrder) => void;
}

export function PreviewDetails({ preview, onDateOrderChange }: PreviewDetailsProps): ReactNode {
  const { dateSample, dateOrder, errors } = preview.conversion;
  const notes = listPreviewNotes(preview);
  if (!dateSample && errors.length === 0 && notes.length === 0) return null;

  return (
    <RowGroup>
      {dateSample && (
        <DateOrderRow sample={dateSample} dateOrder={dateOrder} onChange={onDateOrderChange} />
      )}
      {errors.length > 0 && <RejectedRowsButton errors={errors} />}
      {notes.map((note) => (
        <Row key={note.title} {...note} />
      ))}
    </RowGroup>
  );
}
