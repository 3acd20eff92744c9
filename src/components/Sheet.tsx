import { BottomSheet, type BottomSheetRef } from 'heroui-native/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { registerOpenSheet } from './openSheets';
import { ToastHost } from './Toast';

const CORNER_RADIUS = 28;
const TOAST_TOP_OFFSET = 12;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Set to true to start the dismissal, for example after a save. */
  shouldDismiss?: boolean;
  /** When false, the user cannot dismiss the sheet. */
  isDismissible?: boolean;
  /** When true, only the Close button dismisses the sheet, so that an accidental tap loses no text. */
  hasUnsavedText?: boolean;
  /** Called after the dismissal animation. The parent then unmounts the sheet. */
  onDismissed: () => void;
}

/** A native bottom sheet that is presented on mount and sized to its content. */
export function Sheet({
  title,
  shouldDismiss = false,
  isDismissible = true,
  hasUnsavedText = false,
  onDismissed,
  children,
}: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheetRef>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => registerOpenSheet(), []);
  useEffect(() => {
    if (!shouldDismiss) void sheetRef.current?.present();
  }, [shouldDismiss]);
  // A dismiss() that precedes onWillPresent emits no onDidDismiss.
  useEffect(() => {
    if (shouldDismiss && isPresented) void sheetRef.current?.dismiss();
  }, [shouldDismiss, isPresented]);

  return (
    <BottomSheet
      ref={sheetRef}
      scrollableRef={scrollRef}
      cornerRadius={CORNER_RADIUS}
      dismissible={isDismissible && !hasUnsavedText}
      // Otherwise Android's back button navigates behind a sheet that is not dismissible.
      onBackPress={() => true}
      onWillPresent={() => setIsPresented(true)}
      onDidDismiss={() => {
        setIsPresented(false);
        onDismissed();
      }}
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <BottomSheet.Content className="pt-6">
          <BottomSheet.Header className="min-h-11 flex-row items-center gap-3">
            <BottomSheet.Title className="flex-1 font-display text-2xl">{title}</BottomSheet.Title>
            {isDismissible && <BottomSheet.Close aria-label="Close" className="size-11 p-0" />}
          </BottomSheet.Header>
          <BottomSheet.Body className="gap-4 pt-3">{children}</BottomSheet.Body>
        </BottomSheet.Content>
      </ScrollView>
      {!shouldDismiss && <ToastHost topOffset={TOAST_TOP_OFFSET} />}
    </BottomSheet>
  );
}
