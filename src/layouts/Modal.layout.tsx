import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { DialogBackground } from '@/components/DialogBackground';
import { Text } from '@/components/Text';
import { TOAST_HEADER_OFFSET, ToastHost } from '@/components/ToastHost';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useOverlay } from '@/hooks/useOverlay';
import { ScreenLayout } from './Screen.layout';

/** Leaves room above the keyboard for a field's error or suggestions. */
const KEYBOARD_GAP = 72;

export interface ModalLayoutRef {
  /** Hides the keyboard, and scrolls view to the top. view must be inside the layout. */
  scrollToView: (view: View) => Promise<void>;
}

interface ModalLayoutProps extends PropsWithChildren {
  ref: Ref<ModalLayoutRef>;
  title: string;
  isSaving: boolean;
  onCancel: () => void;
  onSave: () => void;
}

/** A form with Cancel and Save, whose focused field stays above the keyboard. */
export function ModalLayout({
  ref,
  title,
  isSaving,
  onCancel,
  onSave,
  children,
}: ModalLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const overlayId = useOverlay('modal');
  const contentStyle = useContentStyle();
  // An iOS page sheet already starts below the status bar.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    scrollToView: async (view) => {
      // KeyboardAwareScrollView sets its own offset on each frame until the keyboard is hidden.
      await KeyboardController.dismiss();
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
    },
  }));

  const header = (
    <View className="flex-row items-center gap-1">
      <Button variant="text" label="Cancel" className="-ml-1.5 min-h-11 px-3" onPress={onCancel} />
      <Text
        role="heading"
        variant="subheading"
        adjustsFontSizeToFit
        numberOfLines={2}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <Button label="Save" className="min-h-11" isDisabled={isSaving} onPress={onSave} />
    </View>
  );

  return (
    <>
      <DialogBackground>
        <ScreenLayout header={header} topInset={topInset}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={KEYBOARD_GAP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            <View ref={contentRef} className="gap-4">
              {children}
            </View>
          </KeyboardAwareScrollView>
        </ScreenLayout>
      </DialogBackground>
      <ToastHost overlayId={overlayId} topOffset={topInset + TOAST_HEADER_OFFSET} />
    </>
  );
}
