import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NoSearchResults } from '@/components/NoSearchResults';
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
        <NoSearchResults
          title={`No sessions match '${query}'`}
          description="Try a plot, a weed or a word from your notes."
          onClearSearch={onClearSearch}
        />
      )}
      <NewSessionButtonSpacer />
    </ScrollContent>
  );
}
