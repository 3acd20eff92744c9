import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

/** Places a toast under a screen's header, so that it covers no button there. */
export const TOAST_HEADER_OFFSET = 80;

const ERROR_VISIBILITY_MS = 6000;
const SUCCESS_VISIBILITY_MS = 3000;

const TOAST_CLASS_NAME =
  'mx-4 flex-row items-center gap-3 self-stretch rounded-2xl px-4 py-3.5 shadow-lg';

// The default toasts cut their text to one line and ignore the theme.
const TOAST_CONFIG: ToastConfig = {
  error: ({ text1, isVisible }) =>
    isVisible && (
      <View className={`${TOAST_CLASS_NAME} bg-danger`}>
        <Icon glyph={CircleAlert} color="danger-foreground" />
        <Text role="alert" className="flex-1 font-semibold text-md text-danger-foreground">
          {text1}
        </Text>
      </View>
    ),
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View className={`${TOAST_CLASS_NAME} bg-highlight`}>
        <Icon glyph={CircleCheck} color="highlight-accent" />
        <Text role="alert" className="flex-1 font-semibold text-md text-highlight-foreground">
          {text1}
        </Text>
      </View>
    ),
};

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: SUCCESS_VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A native modal or sheet covers the root host, so each mounts its own. The last mounted wins. */
export function ToastHost({ topOffset }: { topOffset?: number }): ReactNode {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={topOffset ?? insets.top + TOAST_HEADER_OFFSET} />;
}
