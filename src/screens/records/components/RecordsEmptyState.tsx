import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollContent } from '@/layouts/ScrollContent';
import { NewSessionButtonSpacer } from './NewSessionButton';

interface RecordsEmptyStateProps {
  query: string;
  onClearSearch: () => void;
}

export function RecordsEmptyState({ query, onClearSearch }: RecordsEmptyStateProps): ReactNode {
  return (
    <ScrollContent>
      {query === '' ? (
        <EmptyState
          title="No sessions yet."
          description="Tap + to log your first weeding session."
        />
      ) : (
        // Aligned to the top, so that the keyboard does not cover Clear.
        <View className="pt-6">
          <EmptyState
            glyph={SearchX}
            title={`No sessions match '${query}'`}
            description="Try a plot, a weed or a word from your notes."
          >
            <Button label="Clear" className="px-8" onPress={onClearSearch} />
          </EmptyState>
        </View>
      )}
      <NewSessionButtonSpacer />
    </ScrollContent>
  );
}
