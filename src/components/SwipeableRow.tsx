import Trash from 'lucide-react-native/icons/trash-2';
import {
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

type RowRef = RefObject<SwipeableMethods | null>;

let lastOpenedRowRef: RowRef | undefined;

function closePreviousRow(openingRowRef: RowRef): void {
  if (lastOpenedRowRef !== openingRowRef) lastOpenedRowRef?.current?.close();
  lastOpenedRowRef = openingRowRef;
}

interface SwipeableRowProps extends PropsWithChildren {
  itemId: string;
  accessibilityLabel: string;
  accessibilityHint?: string;
  /** Must include an opaque background, which covers the Delete button during the swipe. */
  className: string;
  onPress: () => void;
  onDelete: () => void;
}

/** A row that offers Delete on a left swipe and as an accessibility action. One is open at a time. */
export function SwipeableRow({
  itemId,
  accessibilityLabel,
  accessibilityHint,
  className,
  onPress,
  onDelete,
  children,
}: SwipeableRowProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // FlashList recycles rows, so an open row must close when it receives another item.
  useLayoutEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.reset();
      setIsOpen(false);
    };
  }, [itemId, isOpen]);

  function handleOpen(): void {
    closePreviousRow(swipeableRef);
    setIsOpen(true);
  }

  function handlePress(): void {
    // The end of a swipe can also register as a press.
    if (!isOpen) onPress();
  }

  function renderDeleteButton(): ReactNode {
    return (
      <Pressable
        role="button"
        aria-hidden={!isOpen}
        disabled={!isOpen}
        className="ml-2 min-w-22 items-center justify-center gap-0.5 rounded-3xl bg-danger px-3 active:opacity-80"
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
      >
        <Icon glyph={Trash} color="danger-foreground" />
        <Text variant="caption" className="font-semibold text-danger-foreground">
          Delete
        </Text>
      </Pressable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        accessibilityHint={accessibilityHint}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) onDelete();
        }}
        className={className}
        onPress={handlePress}
      >
        {children}
      </Pressable>
    </ReanimatedSwipeable>
  );
}
