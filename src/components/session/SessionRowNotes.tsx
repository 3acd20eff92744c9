import type { ReactNode } from 'react';
import type { ExcerptSegment } from '@/lib/sessions/searchExcerpt';
import { Text } from '../Text';

export function SessionRowNotes({ segments }: { segments: ExcerptSegment[] }): ReactNode {
  return (
    <Text variant="caption" numberOfLines={2}>
      {segments.map(({ text, isMatch }, segmentIndex) =>
        isMatch ? (
          <Text key={segmentIndex} className="bg-accent/15 font-semibold text-sm">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
