import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import { useIsDoubleTapPossible } from '@/hooks/useIsDoubleTapPossible';
import { useOverlay } from '@/hooks/useOverlay';
import type { SheetControl } from '@/hooks/useSheetControl';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

const CORNER_RADIUS = 28;
const TOP_PADDING = 24;
const TOAST_GAP = 8;

interface SheetProps extends PropsWithChildren {
  control: SheetControl;
  title: string;
  /** When false, the user cannot dismiss the sheet. */
  isDismissible?: boolean;
  /** When true, only the Close button dismisses the sheet, so that an accidental tap loses no text. */
  hasUnsavedText?: boolean;
}

/** A native bottom sheet that is sized to its content. Render it while control.isOpen holds. */
export function Sheet({
  control,
  title,
  isDismissible = true,
  hasUnsavedText = false,
  children,
}: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetRef>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [isPresented, setIsPresented] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { isClosing } = control;
  const overlayId = useOverlay('sheet', !isClosing);
  const isDoubleTapPossible = useIsDoubleTapPossible();

  // A sheet mounts as closing when close() follows the user's own dismissal.
  const handleMount = useEffectEvent(() => {
    if (isClosing) control.handleDismissed();
  });
  useEffect(() => handleMount(), []);
  useEffect(() => {
    if (!isClosing) void sheetRef.current?.present();
  }, [isClosing]);
  // A dismiss() that precedes onWillPresent emits no onDidDismiss.
  useEffect(() => {
    if (isClosing && isPresented) void sheetRef.current?.dismiss();
  }, [isClosing, isPresented]);

  return (
    <BottomSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      cornerRadius={CORNER_RADIUS}
      dismissible={isDismissible && !hasUnsavedText && !isDoubleTapPossible}
      // Otherwise Android's back button navigates behind a sheet that is not dismissible.
      onBackPress={() => true}
      onWillPresent={() => setIsPresented(true)}
      onDidDismiss={() => {
        setIsPresented(false);
        control.handleDismissed();
      }}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <BottomSheet.Content style={{ paddingTop: TOP_PADDING }}>
          <BottomSheet.Header
            className="min-h-11 flex-row items-center gap-3"
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          >
            <BottomSheet.Title className="flex-1 font-display text-2xl">{title}</BottomSheet.Title>
            {isDismissible && (
              <IconButton
                glyph={X}
                accessibilityLabel="Close"
                isDisabled={isClosing}
                onPress={control.close}
              />
            )}
          </BottomSheet.Header>
          <BottomSheet.Body className="gap-4 pt-3">{children}</BottomSheet.Body>
        </BottomSheet.Content>
      </ScrollView>
      <ToastHost overlayId={overlayId} topOffset={TOP_PADDING + headerHeight + TOAST_GAP} />
    </BottomSheet>
  );
}
