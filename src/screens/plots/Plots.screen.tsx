import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NAME_FIELD_OPTIONS } from '@/components/schedule/nameFieldOptions';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppSelector } from '@/hooks/useAppStore';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { ScrollContent } from '@/layouts/ScrollContent';
import { StackHeader } from '@/layouts/StackHeader';
import { selectSessionCount } from '@/store/sessions/sessions.selectors';
import type { RootScreenProps } from '@/types/routes';
import { PlotGrid } from './components/PlotGrid';
import { WeedGrid } from './components/WeedGrid';

export function PlotsScreen({ navigation, route }: RootScreenProps<'Plots'>): ReactNode {
  const [field, setField] = useState(route.params.field);
  const [query, setQuery] = useState('');
  const sessionCount = useAppSelector(selectSessionCount);
  const Grid = field === 'plot' ? PlotGrid : WeedGrid;

  if (sessionCount === 0) {
    return (
      <ScreenLayout header={<StackHeader title="Plots" />}>
        <ScrollContent>
          <EmptyState
            title="No plots yet"
            description="Each plot you weed appears here, ready to schedule and to start in one tap."
          >
            <Button label="Log a session" onPress={() => navigation.navigate('SessionForm', {})} />
          </EmptyState>
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      header={
        <>
          <StackHeader title={field === 'plot' ? 'Plots' : 'Weeds'}>
            <View className="w-1/2">
              <SegmentedControl
                accessibilityLabel="Group by"
                options={NAME_FIELD_OPTIONS}
                selectedValue={field}
                onSelect={setField}
              />
            </View>
          </StackHeader>
          <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
        </>
      }
    >
      <Grid query={query.trim()} onClearSearch={() => setQuery('')} />
    </ScreenLayout>
  );
}
