import type { ReactNode } from 'react';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendar } from '@/hooks/useCalendar';
import { formatCount } from '@/lib/count';
import type { Session } from '@/lib/sessions/session';
import { deleteSession } from '@/store/sessions/sessions.thunks';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface DeleteSessionDialogProps {
  session: Session;
  onClose: () => void;
  /** Receives true before the write, and false once it has succeeded or failed. */
  onPendingChange?: (isPending: boolean) => void;
  onDeleted?: () => void;
}

export function DeleteSessionDialog({
  session,
  onClose,
  onPendingChange,
  onDeleted,
}: DeleteSessionDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { formatDate } = useCalendar();
  const { startAction: confirmDelete } = useAsyncAction(async () => {
    onClose();
    onPendingChange?.(true);
    await dispatch(deleteSession(session.id)).finally(() => onPendingChange?.(false));
    playLightHaptic();
    onDeleted?.();
  });
  const photoCount = session.photos.length;
  const photoClause = photoCount > 0 ? `, with its ${formatCount(photoCount, 'photo')}` : '';

  return (
    <Dialog
      title="Delete this session?"
      description={`${session.plot} on ${formatDate(session.startAt)} will be deleted${photoClause}. This can't be undone.`}
      onClose={onClose}
    >
      <Button variant="danger" label="Delete" onPress={confirmDelete} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
