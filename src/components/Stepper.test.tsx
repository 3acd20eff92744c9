import { fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { useState } from 'react';
import { doubleTapButton } from '@test/userActions';
import { Stepper } from './Stepper';

function PeopleStepper() {
  const [value, setValue] = useState(1);
  return (
    <HeroUINativeProvider config={{ toast: false, devInfo: { stylingPrinciples: false } }}>
      <Stepper label="People" value={value} minValue={1} maxValue={999} onChange={setValue} />
    </HeroUINativeProvider>
  );
}

describe('Stepper', () => {
  beforeEach(() => {
    render(<PeopleStepper />);
  });

  it('counts both taps of a double tap', async () => {
    await doubleTapButton('Increase people');

    expect(screen.getByLabelText('People')).toHaveDisplayValue('3');
  });

  it('stays empty while the user replaces the digits', () => {
    fireEvent.changeText(screen.getByLabelText('People'), '');

    expect(screen.getByLabelText('People')).toHaveDisplayValue('');
  });

  it('steps from a typed value above maxValue to maxValue', () => {
    fireEvent.changeText(screen.getByLabelText('People'), '5000');

    fireEvent.press(screen.getByRole('button', { name: 'Decrease people' }));

    expect(screen.getByLabelText('People')).toHaveDisplayValue('999');
  });
});
