import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Photo } from '@/lib/photos/photo';
import { removeSessionPhoto } from '@/store/sessions/sessions.thunks';

interface DeletePhotoDialogProps {
  photo: Photo;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletePhotoDialog({
  photo,
  onClose,
  onDeleted,
}: DeletePhotoDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { startAction: confirmDelete } = useAsyncAction(async () => {
    onClose();
    await dispatch(removeSessionPhoto(photo.sessionId, photo.id));
    playLightHaptic();
    onDeleted();
  });

  return (
    <Dialog
      title="Delete this photo?"
      description={`This ${photo.kind} photo will be deleted from the session. This can't be undone.`}
      onClose={onClose}
    >
      <View accessible role="img" aria-label="Photo to delete" className="-mt-2 mb-3">
        <PhotoImage photo={photo} className="aspect-2/1 rounded-2xl" />
      </View>
      <Button variant="danger" label="Delete" onPress={confirmDelete} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
