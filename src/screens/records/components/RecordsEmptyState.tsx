import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { UnreadableDataNotice } from '@/components/unreadableData/UnreadableDataNotice';
import { ScrollContent } from '@/layouts/ScrollContent';
import type { TabScreenProps } from '@/types/routes';
import { MethodHistoryLink } from './MethodHistoryLink';
import { NewSessionButtonSpacer } from './NewSessionButton';

interface RecordsEmptyStateProps {
  query: string;
  onClearSearch: () => void;
}

export function RecordsEmptyState({ query, onClearSearch }: RecordsEmptyStateProps): ReactNode {
  const navigation = useNavigation<TabScreenProps<'Records'>['navigation']>();

  return (
    <ScrollContent>
      {query === '' ? <UnreadableDataNotice /> : <MethodHistoryLink query={query} />}
      {query === '' ? (
        <EmptyState title="No sessions yet." description="Tap + to log your first weeding session.">
          <Button
            variant="text"
            label="Restore a backup"
            onPress={() => navigation.navigate('Settings', { shouldStartImport: true })}
          />
        </EmptyState>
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
