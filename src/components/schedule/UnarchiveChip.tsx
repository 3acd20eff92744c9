import type { ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUndoToast } from '@/hooks/useUndoToast';
import { setPlotArchived } from '@/store/schedules/schedules.thunks';
import { Chip } from '../Chip';

export function UnarchiveChip({ plot }: { plot: string }): ReactNode {
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { startAction: unarchivePlot } = useAsyncAction(async () => {
    await dispatch(setPlotArchived(plot, false));
    showUndoToast(`${plot} is back in Plots`, () => dispatch(setPlotArchived(plot, true)));
  });

  return <Chip label="Unarchive" aria-label={`Unarchive ${plot}`} onPress={unarchivePlot} />;
}
