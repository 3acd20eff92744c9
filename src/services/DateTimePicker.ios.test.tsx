import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker.ios';
import type { DateTimePickerMode } from './dateTimePicker.types';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('heroui-native/hooks', () => ({
  useThemeColor: (name: string) => ({ accent: '#25683f' })[name],
}));

const onValueChange = jest.fn();
const onClose = jest.fn();

function renderPicker(mode: DateTimePickerMode = 'date') {
  render(
    <DateTimePicker
      onError={jest.fn()}
      mode={mode}
      value={new Date('2027-06-18T08:00Z')}
      accessibilityLabel="Start date"
      onValueChange={onValueChange}
      onClose={onClose}
    />,
  );
}

function getNativeProps() {
  return jest.mocked(NativeDateTimePicker).mock.lastCall![0];
}

function pickValue(isoDateTime: string) {
  const date = new Date(isoDateTime);
  getNativeProps().onValueChange!(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } },
    date,
  );
}

describe('DateTimePicker on iOS', () => {
  it.each([
    ['inline', 'date'],
    ['spinner', 'time'],
  ] as const)('uses the %s display in %s mode', (expectedDisplay, mode) => {
    renderPicker(mode);

    expect(getNativeProps()).toMatchObject({ mode, display: expectedDisplay });
  });

  it('passes value and accessibilityLabel to the native view', () => {
    renderPicker();

    expect(getNativeProps()).toMatchObject({
      value: new Date('2027-06-18T08:00Z'),
      accessibilityLabel: 'Start date',
    });
  });

  it('uses the accent colour of the theme', () => {
    renderPicker();

    expect(getNativeProps()).toMatchObject({ accentColor: '#25683f' });
  });

  it('reports the picked value', () => {
    renderPicker();

    pickValue('2027-06-20T08:00Z');

    expect(onValueChange.mock.calls).toEqual([[new Date('2027-06-20T08:00Z')]]);
  });

  it('stays open after a value is picked', () => {
    renderPicker();

    pickValue('2027-06-20T08:00Z');

    expect(onClose).not.toHaveBeenCalled();
  });
});
