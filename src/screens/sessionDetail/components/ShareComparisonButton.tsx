import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SharePictureSheet } from '@/components/sharing/SharePicture.sheet';
import { useSheetControl } from '@/hooks/useSheetControl';
import { getComparisonPair } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';

/** Renders nothing unless the session has both kinds of photo. */
export function ShareComparisonButton({ session }: { session: Session }): ReactNode {
  const sheet = useSheetControl();
  const pair = getComparisonPair(session.photos);

  if (!pair) return null;
  return (
    <View>
      <IconButton glyph={Share} accessibilityLabel="Share before and after" onPress={sheet.open} />
      {sheet.isOpen && (
        <SharePictureSheet
          control={sheet}
          comparison={{
            before: { photo: pair.before, session },
            after: { photo: pair.after, session },
          }}
        />
      )}
    </View>
  );
}
