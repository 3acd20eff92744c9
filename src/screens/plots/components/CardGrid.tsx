import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { NoSearchResults } from '@/components/NoSearchResults';
import { RecyclerList } from '@/components/RecyclerList';
import { useContentStyle } from '@/hooks/useContentStyle';
import { ScrollContent } from '@/layouts/ScrollContent';
import { searchNameGroups, type NameGroup } from '@/lib/sessions/nameGroups';

const MIN_TWO_COLUMN_WIDTH = 280;
/** With the 5 points of padding around each cell, this equals the page padding. */
const GRID_PADDING = 11;

export interface SearchProps {
  query: string;
  onClearSearch: () => void;
}

interface CardGridProps<Group> extends SearchProps {
  groups: readonly Group[];
  renderCard: (group: Group) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

function renderCell(content: ReactNode): ReactElement | null {
  return content ? <View className="grow p-1.25">{content}</View> : null;
}

/** A virtualized grid of the groups whose name matches query. */
export function CardGrid<Group extends NameGroup>({
  groups,
  query,
  onClearSearch,
  renderCard,
  header,
  footer,
}: CardGridProps<Group>): ReactNode {
  const contentStyle = useContentStyle();
  const { width, fontScale } = useWindowDimensions();
  const matchingGroups = searchNameGroups(groups, query);

  if (query !== '' && matchingGroups.length === 0) {
    return (
      <ScrollContent>
        <NoSearchResults
          title={`No names match '${query}'`}
          description="Check the spelling, or try part of the name."
          onClearSearch={onClearSearch}
        />
      </ScrollContent>
    );
  }
  return (
    <RecyclerList
      // Each query starts at the top of the list.
      key={query}
      data={matchingGroups}
      numColumns={width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => renderCell(renderCard(item))}
      ListHeaderComponent={renderCell(header)}
      ListFooterComponent={renderCell(footer)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...contentStyle, paddingHorizontal: GRID_PADDING }}
    />
  );
}
