import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoSearchResultsProps {
  title: string;
  description: string;
  onClearSearch: () => void;
}

/** Aligned to the top, so that the keyboard does not cover Clear. */
export function NoSearchResults({
  title,
  description,
  onClearSearch,
}: NoSearchResultsProps): ReactNode {
  return (
    <View className="pt-6">
      <EmptyState glyph={SearchX} title={title} description={description}>
        <Button label="Clear" className="px-8" onPress={onClearSearch} />
      </EmptyState>
    </View>
  );
}
