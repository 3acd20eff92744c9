import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclerList } from './RecyclerList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } } };
const onCommitLayout = jest.fn();

function PlotList({ plots }: { plots: string[] }) {
  return (
    <RecyclerList
      data={plots}
      renderItem={({ item }) => <Text>{item}</Text>}
      onCommitLayoutEffect={onCommitLayout}
    />
  );
}

/** fireEvent ignores an unmounted element, but a phone still delivers its queued event. */
function getCellLayoutHandler(plot: string): (event: unknown) => void {
  let element = screen.getByText(plot);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

describe('RecyclerList', () => {
  beforeEach(() => {
    render(<PlotList plots={['Bed 1', 'Bed 2']} />);
  });

  it('lays out again after a cell changes size', () => {
    onCommitLayout.mockClear();

    act(() => getCellLayoutHandler('Bed 2')(LAYOUT_EVENT));

    expect(onCommitLayout).toHaveBeenCalledTimes(1);
  });

  it('ignores a layout event from a removed cell', () => {
    const handleLayout = getCellLayoutHandler('Bed 2');
    screen.rerender(<PlotList plots={['Bed 1']} />);

    expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
  });
});
