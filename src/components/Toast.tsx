import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useIsTopToastHost } from '@/hooks/useIsTopToastHost';
import { Icon } from './Icon';
import { Text } from './Text';

/** Places a toast under a screen's header, so that it covers no button there. */
export const TOAST_HEADER_OFFSET = 80;

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;

const TONES = {
  error: {
    glyph: CircleAlert,
    iconColor: 'danger-foreground',
    className: 'bg-danger',
    textClassName: 'text-danger-foreground',
  },
  success: {
    glyph: CircleCheck,
    iconColor: 'highlight-accent',
    className: 'bg-highlight',
    textClassName: 'text-highlight-foreground',
  },
} as const;

function ToastMessage({
  tone,
  message,
}: {
  tone: keyof typeof TONES;
  message?: string;
}): ReactNode {
  const { glyph, iconColor, className, textClassName } = TONES[tone];

  return (
    <View
      className={cn(
        'mx-4 flex-row items-center gap-3 self-stretch rounded-2xl px-4 py-3.5 shadow-lg',
        className,
      )}
    >
      <Icon glyph={glyph} color={iconColor} />
      <Text role="alert" className={cn('flex-1 font-semibold text-md', textClassName)}>
        {message}
      </Text>
    </View>
  );
}

// The default toasts cut their text to one line and ignore the theme.
const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) => isVisible && <ToastMessage tone="error" message={text1} />,
  success: ({ text1, isVisible }) => isVisible && <ToastMessage tone="success" message={text1} />,
};

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A native modal or sheet covers the root host, so each mounts its own. */
export function ToastHost({ topOffset }: { topOffset?: number }): ReactNode {
  const insets = useSafeAreaInsets();
  const isTopHost = useIsTopToastHost();

  // With several instances, the library uses the one that rendered last, which can be covered.
  if (!isTopHost) return null;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset ?? insets.top + TOAST_HEADER_OFFSET} />;
}
