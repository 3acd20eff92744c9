import { useState, type ReactNode, type Ref } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { hasHerbicideDetails } from '@/lib/sessions/herbicideDetails';
import type { WeedingMethod } from '@/lib/sessions/method';
import type { SessionFields } from '@/lib/sessions/session';
import { HerbicideCard } from './HerbicideCard';
import { MethodPicker } from './MethodPicker';
import type { SetFields } from '../hooks/useFieldUpdates';
import type { FormSource } from '../hooks/useFormSource';

interface MethodFieldsProps {
  control: Control<SessionFields>;
  source: FormSource;
  herbicideRef: Ref<View>;
  onChange: SetFields;
}

/** The method, and the details that only Herbicide has. */
export function MethodFields({
  control,
  source,
  herbicideRef,
  onChange,
}: MethodFieldsProps): ReactNode {
  const selectedMethod = useWatch({ control, name: 'method' });
  // A method that a plot filled in leaves the card collapsed, to keep the durations on screen.
  const [isExpanded, setIsExpanded] = useState(hasHerbicideDetails(source.initialFields));

  function selectMethod(method: WeedingMethod): void {
    onChange({ method });
    setIsExpanded(true);
  }

  return (
    <View className="gap-2">
      <SectionLabel title="Method" />
      <MethodPicker selectedMethod={selectedMethod} onSelect={selectMethod} />
      {selectedMethod === 'herbicide' && (
        <View ref={herbicideRef}>
          <HerbicideCard
            control={control}
            sessionId={source.sessionId}
            isExpanded={isExpanded}
            onExpand={() => selectMethod('herbicide')}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}
