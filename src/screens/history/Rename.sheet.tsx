import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { playLightHaptic } from '@/feedback/haptics';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { SheetControl } from '@/hooks/useSheetControl';
import { formatCount, formatNumber } from '@/lib/count';
import { SAVE_FAILED_MESSAGE } from '@/lib/errors/userFacingError';
import { SUBJECT_FIELD_LABELS } from '@/lib/reports/historySubject';
import { getRenamedSessions, getWeedLengthMessage, NEW_NAME_SCHEMAS } from '@/lib/reports/rename';
import { findNameGroup, type NameGroup } from '@/lib/sessions/nameGroups';
import type { NameField } from '@/lib/sessions/session';
import { renameSessions } from '@/store/sessions/renameSessions';
import { selectNameGroups } from '@/store/sessions/sessions.selectors';
import { MergedScheduleText } from './components/MergedScheduleText';

interface RenameSheetProps {
  field: NameField;
  group: NameGroup;
  onRenamed: (newName: string) => void;
  control: SheetControl;
}

export function RenameSheet({ field, group, onRenamed, control }: RenameSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const groups = useAppSelector((state) => selectNameGroups(state, field));
  const [typedName, setTypedName] = useState(group.name);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [mergeTarget, setMergeTarget] = useState<NameGroup>();
  /** After a partial failure this name exists, but retrying it needs no merge confirmation. */
  const [attemptedName, setAttemptedName] = useState<string>();
  const sessionCountText = formatCount(group.sessions.length, 'session');

  const { startAction: renameGroup, isPending } = useAsyncAction(async (newName: string) => {
    const { renamedCount, remainingCount } = await dispatch(
      renameSessions(field, group.name, newName),
    );
    if (remainingCount > 0) {
      setAttemptedName(newName);
      setMergeTarget(undefined);
      setErrorMessage(
        `${SAVE_FAILED_MESSAGE} ${formatNumber(renamedCount)} of ${sessionCountText} renamed; tap Rename to finish the rest.`,
      );
      return;
    }
    playLightHaptic();
    onRenamed(newName);
    control.close();
  });

  function submitName(): void {
    const result = NEW_NAME_SCHEMAS[field].safeParse(typedName);
    const message = result.success
      ? getWeedLengthMessage(getRenamedSessions(group, field, result.data))
      : result.error.issues[0]?.message;
    setErrorMessage(message);
    if (!result.success || message) return;

    const existingGroup = findNameGroup(groups, result.data);
    if (!existingGroup || existingGroup.key === group.key) renameGroup(result.data);
    else if (existingGroup.name === attemptedName) renameGroup(attemptedName);
    else setMergeTarget(existingGroup);
  }

  return (
    <Sheet
      title={mergeTarget ? 'Merge the two?' : `Rename ${SUBJECT_FIELD_LABELS[field].toLowerCase()}`}
      hasUnsavedText={typedName !== group.name}
      control={control}
    >
      {mergeTarget ? (
        <>
          <Text className="text-muted">
            {`${mergeTarget.name} already exists. ${sessionCountText} will move to it from ${group.name}. This can't be undone.`}
          </Text>
          {field === 'plot' && <MergedScheduleText source={group.name} target={mergeTarget.name} />}
          <Button
            label="Merge"
            isDisabled={isPending}
            onPress={() => renameGroup(mergeTarget.name)}
          />
          <Button
            variant="secondary"
            label="Choose another name"
            className="-mt-2"
            onPress={() => setMergeTarget(undefined)}
          />
        </>
      ) : (
        <>
          <TextField
            label="Name"
            hint={`Changes ${sessionCountText}`}
            variant="secondary"
            autoCorrect={false}
            enterKeyHint="done"
            value={typedName}
            errorMessage={errorMessage}
            onChangeText={setTypedName}
            onSubmitEditing={submitName}
          />
          <Button label="Rename" isDisabled={isPending} onPress={submitName} />
        </>
      )}
    </Sheet>
  );
}
