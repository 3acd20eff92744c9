import { Separator } from 'heroui-native/separator';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/lib/count';
import type { ImportProblem } from '@/lib/transfer/importProblem';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const PAGE_SIZE = 10;

interface ProblemListProps {
  title: string;
  problems: readonly ImportProblem[];
}

/** Shows one page at a time, because a list cannot be virtualized inside a ScrollView. */
export function ProblemList({ title, problems }: ProblemListProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  if (problems.length === 0) return null;

  const pageCount = Math.ceil(problems.length / PAGE_SIZE);
  const startIndex = pageIndex * PAGE_SIZE;
  const endIndex = Math.min(startIndex + PAGE_SIZE, problems.length);

  function changePage(pageOffset: number): void {
    setPageIndex((pageIndex + pageOffset + pageCount) % pageCount);
  }

  return (
    <View className="gap-2 pt-1.5">
      <View className="flex-row items-center gap-2 pl-1.5">
        <View className="flex-1">
          <Text role="heading" variant="label">
            {title}
          </Text>
          {pageCount > 1 && (
            <Text variant="caption">
              {`${formatNumber(startIndex + 1)}–${formatNumber(endIndex)} of ${formatNumber(problems.length)}`}
            </Text>
          )}
        </View>
        {pageCount > 1 && (
          <>
            <IconButton
              isRepeatable
              glyph={ChevronLeft}
              accessibilityLabel="Previous page"
              onPress={() => changePage(-1)}
            />
            <IconButton
              isRepeatable
              glyph={ChevronRight}
              accessibilityLabel="Next page"
              onPress={() => changePage(1)}
            />
          </>
        )}
      </View>
      <View role="list" className="rounded-3xl bg-surface px-4">
        {problems.slice(startIndex, endIndex).map(({ subject, cause }, problemIndex) => (
          <Fragment key={problemIndex}>
            {problemIndex > 0 && <Separator />}
            <View accessible role="listitem" aria-label={`${subject}: ${cause}`} className="py-3">
              <Text className="font-semibold text-md">{subject}</Text>
              <Text variant="caption">{cause}</Text>
            </View>
          </Fragment>
        ))}
      </View>
    </View>
  );
}
