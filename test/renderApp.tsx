import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '@/App';
import type { StoredData } from '@/store/persistence/storageFormat';
import type { FakeServices } from '@dev/fakes/createFakeServices';
import { TextDateTimePicker } from '@dev/fakes/TextDateTimePicker';
import { createSeededServices } from './createTestStore';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Advances the fake clock, running timers and pending promises. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services: FakeServices) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  services.DateTimePicker = TextDateTimePicker;
  render(<App services={services} />);
  await advanceTime(0);
}

/** Launches the real App on a fake device that holds data, and returns the fake services. */
export async function renderApp(data: Partial<StoredData> = {}) {
  const services = createSeededServices(data);
  await launchApp(services);
  return services;
}

/** Simulates a force-quit and a new launch: unmount handlers cannot change the disk. */
export async function restartApp(services: FakeServices) {
  const { values, files } = services.disk;
  const previousValues = new Map(values);
  const previousFiles = new Map(files);
  screen.unmount();
  previousValues.forEach((value, key) => values.set(key, value));
  previousFiles.forEach((bytes, uri) => files.set(uri, bytes));
  await launchApp(services);
}

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime(0);
}
