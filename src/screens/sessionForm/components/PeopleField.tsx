import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { formatDuration, getPersonMinutes } from '@/lib/sessions/duration';
import { MAX_PEOPLE_COUNT, type SessionFields } from '@/lib/sessions/session';

export function PeopleField({ control }: { control: Control<SessionFields> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'peopleCount' });
  const [startAt, endAt] = useWatch({ control, name: ['startAt', 'endAt'] });
  const peopleCount = field.value;
  const personMinutes = getPersonMinutes({ startAt, endAt, peopleCount }) ?? 0;

  return (
    <View className="gap-2">
      <Surface className="rounded-[20px] px-4 py-2.5">
        <Stepper
          label="People"
          value={peopleCount}
          minValue={1}
          maxValue={MAX_PEOPLE_COUNT}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Surface>
      <Text variant="caption" className="px-1.5">
        {peopleCount > 1 && personMinutes > 0
          ? `Person-hours: ${formatDuration(personMinutes)}`
          : 'Everyone who worked, including you.'}
      </Text>
    </View>
  );
}
