import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';

interface ExitGuardOptions {
  isTaskRunning: boolean;
  isTaskCancelled: boolean;
  onExitRequest: () => void;
}

/**
 * Keeps the screen open while its task runs, so that two tasks never share the temporary files.
 * An attempt to leave calls onExitRequest, and is repeated once the task has ended as cancelled.
 */
export function useExitGuard({
  isTaskRunning,
  isTaskCancelled,
  onExitRequest,
}: ExitGuardOptions): void {
  const navigation = useNavigation();
  const exitActionRef = useRef<NavigationAction>(CommonActions.goBack());

  usePreventRemove(isTaskRunning, ({ data }) => {
    exitActionRef.current = data.action;
    onExitRequest();
  });

  useEffect(() => {
    if (isTaskCancelled) navigation.dispatch(exitActionRef.current);
  }, [navigation, isTaskCancelled]);
}
