import { Dialog as HeroDialog } from 'heroui-native/dialog';
import { use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SetOpenDialogCountContext } from './DialogBackground';

const FADE_DURATION_MS = 150;
const MAX_WINDOW_HEIGHT_FRACTION = 0.75;
const CONTENT_ANIMATION = {
  entering: FadeIn.duration(FADE_DURATION_MS),
  exiting: FadeOut.duration(FADE_DURATION_MS),
};

interface DialogProps extends PropsWithChildren {
  title: string;
  description: string;
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
}

/**
 * Open while mounted. children are the buttons; they render in HeroUI's portal, outside the store
 * and navigation providers.
 */
export function Dialog({ title, description, onClose, children }: DialogProps): ReactNode {
  const { height } = useWindowDimensions();
  const setOpenDialogCount = use(SetOpenDialogCountContext);

  useAnnouncement(title);
  useEffect(() => {
    setOpenDialogCount?.((count) => count + 1);
    return () => setOpenDialogCount?.((count) => count - 1);
  }, [setOpenDialogCount]);

  return (
    <HeroDialog isOpen onOpenChange={() => onClose()} className="absolute">
      <HeroDialog.Portal>
        <HeroDialog.Overlay aria-hidden />
        <HeroDialog.Content
          isSwipeable={false}
          animation={CONTENT_ANIMATION}
          onAccessibilityEscape={onClose}
          className="rounded-bar p-6"
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight: height * MAX_WINDOW_HEIGHT_FRACTION }}
          >
            <HeroDialog.Title className="font-display text-2xl">{title}</HeroDialog.Title>
            <HeroDialog.Description className="mt-2 font-normal">
              {description}
            </HeroDialog.Description>
            <View className="mt-6 gap-2">{children}</View>
          </ScrollView>
        </HeroDialog.Content>
      </HeroDialog.Portal>
    </HeroDialog>
  );
}
