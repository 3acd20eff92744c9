import { Input } from 'heroui-native/input';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  return (
    <View className="justify-center">
      <DoubleTapGuard>
        <Input
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          variant="secondary"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="min-h-11 rounded-full border-[1.5px] border-transparent px-10 text-[16px] focus:border-accent ios:outline-0"
          value={value}
          onChangeText={onChangeText}
        />
      </DoubleTapGuard>
      <View className="pointer-events-none absolute left-3.5">
        <Icon glyph={Search} color="muted" size={18} />
      </View>
      {value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          className="absolute right-0 size-11 items-center justify-center active:opacity-60"
          onPress={() => onChangeText('')}
        >
          <Icon glyph={X} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
