import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PhotoComparison } from '@/components/comparison/PhotoComparison';
import { SharePictureSheet } from '@/components/sharing/SharePicture.sheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { useCalendar } from '@/hooks/useCalendar';
import { useSheetControl } from '@/hooks/useSheetControl';
import { formatCount } from '@/lib/count';
import type { Comparison } from '@/lib/photos/comparison';

/** Opens the comparison of a plot's first and latest photos, which can then be shared. */
export function CompareLink({ comparison }: { comparison: Comparison }): ReactNode {
  const { formatDate } = useCalendar();
  const comparisonSheet = useSheetControl();
  const shareSheet = useSheetControl();
  const { before, after } = comparison;
  const dayCount = differenceInCalendarDays(after.session.startAt, before.session.startAt);

  return (
    <>
      <TextLink label="Compare first and latest" onPress={comparisonSheet.open} />
      <View className="absolute">
        {comparisonSheet.isOpen && (
          <Sheet control={comparisonSheet} title="First and latest">
            <View className="gap-2">
              <View className="overflow-hidden rounded-3xl">
                <PhotoComparison before={before.photo} after={after.photo} />
              </View>
              <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-1.5">
                <Text className="font-semibold text-md">{formatDate(before.session.startAt)}</Text>
                <Text variant="caption">
                  {dayCount === 0 ? 'Same day' : `${formatCount(dayCount, 'day')} apart`}
                </Text>
                <Text className="font-semibold text-md">{formatDate(after.session.startAt)}</Text>
              </View>
            </View>
            <Button
              glyph={Share}
              label="Share before and after"
              onPress={() => comparisonSheet.close(shareSheet.open)}
            />
          </Sheet>
        )}
        {shareSheet.isOpen && <SharePictureSheet control={shareSheet} comparison={comparison} />}
      </View>
    </>
  );
}
