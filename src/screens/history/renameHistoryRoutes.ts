import { CommonActions } from '@react-navigation/native';
import type { HistorySubject } from '@/lib/reports/historySubject';
import { getNameKey } from '@/lib/sessions/names';
import type { NameField } from '@/lib/sessions/session';
import type { RootScreenProps } from '@/types/routes';

/** Sets the name parameter of every History route in the stack that shows previousName. */
export function renameHistoryRoutes(
  navigation: RootScreenProps<'History'>['navigation'],
  field: NameField,
  previousName: string,
  newName: string,
): void {
  const historyRoutes = navigation.getState().routes.filter(({ name }) => name === 'History');
  for (const { key, params } of historyRoutes) {
    const subject = params as HistorySubject;
    if (subject.field === field && getNameKey(subject.name) === getNameKey(previousName)) {
      navigation.dispatch({ ...CommonActions.setParams({ name: newName }), source: key });
    }
  }
}
