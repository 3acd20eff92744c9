import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export const OPEN_SETTINGS_FAILED_MESSAGE = "Couldn't open your phone's Settings.";

/** Returns a function that opens the app's page in the system settings. */
export function useAppSettingsLink(): () => void {
  const { systemSettings } = useServices();
  return useAsyncAction(systemSettings.openAppSettings, OPEN_SETTINGS_FAILED_MESSAGE).startAction;
}
