import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ImportSource, ImportStep } from '../importStep';

/** The Back button and Android's back button send GO_BACK, and the iOS swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Back return to the matching step, and keeps the screen open while a task runs. */
export function useStepNavigation(
  step: ImportStep,
  showMatching: (source: ImportSource) => void,
): void {
  const navigation = useNavigation();
  const isRunning = step.status === 'running';
  const source = step.status === 'preview' || step.status === 'date_order' ? step.source : null;

  usePreventRemove(isRunning || source?.hasMatchingStep === true, ({ data: { action } }) => {
    if (!source) return;
    if (BACK_ACTION_TYPES.includes(action.type)) showMatching(source);
    else navigation.dispatch(action);
  });
}
