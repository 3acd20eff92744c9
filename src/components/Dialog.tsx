import { Dialog as HeroDialog } from 'heroui-native/dialog';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { guardPress } from '@/feedback/doubleTap';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlay } from '@/hooks/useOverlay';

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

  useAnnouncement(title);
  useOverlay('dialog');

  return (
    <HeroDialog isOpen onOpenChange={() => onClose()} className="absolute">
      <HeroDialog.Portal unstable_accessibilityContainerViewIsModal>
        <HeroDialog.Overlay aria-hidden isCloseOnPress={false} onPress={guardPress(onClose)} />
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
