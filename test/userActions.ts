import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from './renderApp';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type Name = string | RegExp;

async function pressByRole(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

// The guard keeps the previous test's tap, and the fake clock restarts at the same time.
let tapX = 0;

/** Taps one position twice, 150 ms apart. secondName is the button that is there by then. */
export async function doubleTapButton(firstName: Name, secondName = firstName) {
  tapX += 1000;
  for (const name of [firstName, secondName]) {
    fireEvent.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: tapX, pageY: 0 },
    });
    await advanceTime(150);
  }
  await advanceTime(1000);
}

export function selectOption(name: Name) {
  return pressByRole('radio', name);
}

export function openTab(name: 'Records' | 'Stats' | 'Settings') {
  return pressByRole(TAB_ROLE, name);
}

export async function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceTime(0);
}

/** For example, pickDateTime('End time', '10:25') or pickDateTime('Start date', '2027-06-13'). */
export async function pickDateTime(label: string, text: string) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(screen.getByLabelText(`${label} picker`), text);
  await advanceTime(0);
}

export async function searchRecords(query: string) {
  await enterText('Search plot, weed or notes', query);
  await advanceTime(200);
}

/** Uses the row's accessibility action; the browser tests cover the swipe gesture. */
export async function requestRowDeletion(name: Name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}

/** Opens New Session and fills in its required fields. */
export async function fillNewSession(plot = 'Bed 3', weedType = 'Bindweed') {
  await pressButton('New session');
  await enterText('Plot', plot);
  await enterText('Weed type', weedType);
}
