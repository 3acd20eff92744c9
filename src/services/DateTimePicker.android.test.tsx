import { render, screen } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker.android';
import type { DateTimePickerProps } from './dateTimePicker.types';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

const onValueChange = jest.fn();
const onClose = jest.fn();

function buildPicker(overrides: Partial<DateTimePickerProps> = {}) {
  return (
    <DateTimePicker
      onError={jest.fn()}
      mode="time"
      value={new Date('2027-06-18T08:00Z')}
      accessibilityLabel="Start time"
      onValueChange={onValueChange}
      onClose={onClose}
      {...overrides}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('DateTimePicker on Android', () => {
  it.each(['date', 'time'] as const)('opens the %s dialog at value on mount', (mode) => {
    render(buildPicker({ mode }));

    expect(getDialogOptions()).toMatchObject({ mode, value: new Date('2027-06-18T08:00Z') });
  });

  it('does not override the 24-hour setting of the phone', () => {
    render(buildPicker());

    expect(getDialogOptions()).not.toHaveProperty('is24Hour');
  });

  it('does not reopen when value or a callback changes', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: new Date(), onValueChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the picked value to the latest onValueChange', () => {
    render(buildPicker({ onValueChange: jest.fn() }));
    screen.rerender(buildPicker());

    getDialogOptions().onValueChange({}, new Date('2027-06-18T09:25Z'));

    expect(onValueChange.mock.calls).toEqual([[new Date('2027-06-18T09:25Z')]]);
  });

  it('calls onClose after onValueChange', () => {
    const callNames: string[] = [];
    render(
      buildPicker({
        onValueChange: () => callNames.push('onValueChange'),
        onClose: () => callNames.push('onClose'),
      }),
    );

    getDialogOptions().onValueChange({}, new Date('2027-06-18T09:25Z'));

    expect(callNames).toEqual(['onValueChange', 'onClose']);
  });

  it.each(['onDismiss', 'onError'])('closes without a value after %s', (callbackName) => {
    render(buildPicker());

    getDialogOptions()[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onValueChange).not.toHaveBeenCalled();
  });

  it('passes a failure to open to onError', () => {
    const onError = jest.fn();
    render(buildPicker({ onError }));

    getDialogOptions().onError(new Error('No activity'));

    expect(onError.mock.calls).toEqual([[new Error('No activity')]]);
  });

  it('passes a failure to dismiss to onError', async () => {
    const onError = jest.fn();
    DateTimePickerAndroid.dismiss.mockRejectedValueOnce(new Error('No activity'));
    render(buildPicker({ onError }));

    screen.unmount();
    await jest.advanceTimersByTimeAsync(0);

    expect(onError.mock.calls).toEqual([[new Error('No activity')]]);
  });

  it('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['time']]);
  });

  it('does not call onClose after unmount', () => {
    render(buildPicker());
    screen.unmount();

    getDialogOptions().onDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });
});
