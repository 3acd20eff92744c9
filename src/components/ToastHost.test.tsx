import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { showErrorToast, showSuccessToast } from '@/feedback/toast';
import { useOverlay } from '@/hooks/useOverlay';
import { ToastHost } from './ToastHost';

function Hosts({ isModalOpen }: { isModalOpen: boolean }) {
  const overlayId = useOverlay('modal', isModalOpen);

  return (
    <View>
      <View aria-label="Root">
        <ToastHost />
      </View>
      <View aria-label="Modal">{isModalOpen && <ToastHost overlayId={overlayId} />}</View>
    </View>
  );
}

describe('ToastHost', () => {
  it('shows a toast in the modal that opened during an earlier toast', async () => {
    render(<Hosts isModalOpen={false} />);
    act(() => showSuccessToast('Reminder set'));
    screen.rerender(<Hosts isModalOpen />);
    await act(() => jest.advanceTimersByTimeAsync(4000));

    act(() => showErrorToast('Save failed'));

    expect(screen.getByLabelText('Modal')).toHaveTextContent('Save failed');
  });

  it('shows a toast at the root after the modal closes', () => {
    render(<Hosts isModalOpen />);
    screen.rerender(<Hosts isModalOpen={false} />);

    act(() => showErrorToast('Save failed'));

    expect(screen.getByLabelText('Root')).toHaveTextContent('Save failed');
  });
});
