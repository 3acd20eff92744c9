import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/feedback/toast';
import { useOpenOverlays } from '@/hooks/useOverlay';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

/** Places a toast under a screen's header, so that it covers no button there. */
export const TOAST_HEADER_OFFSET = 66;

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

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

function renderToast(tone: keyof typeof TONES, params: ToastParams): ReactNode {
  const { glyph, iconColor, className, textClassName } = TONES[tone];
  const { action } = params.props;

  if (!params.isVisible) return null;
  return (
    <View
      className={cn(
        'mx-4 flex-row items-center gap-3 self-stretch rounded-2xl px-4 shadow-lg',
        className,
      )}
    >
      <Icon glyph={glyph} color={iconColor} />
      <Text role="alert" className={cn('flex-1 py-3.5 font-semibold text-md', textClassName)}>
        {params.text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="-mr-2 min-h-11 justify-center px-2 active:opacity-60"
          onPress={() => {
            params.hide();
            action.onPress();
          }}
        >
          <Text className="font-semibold text-md text-highlight-accent">{action.label}</Text>
        </Pressable>
      )}
    </View>
  );
}

// The default toasts cut their text to one line and ignore the theme.
const TOAST_CONFIG: ToastConfig = {
  error: (params: ToastParams) => renderToast('error', params),
  success: (params: ToastParams) => renderToast('success', params),
};

interface ToastHostProps {
  /** The modal or sheet that contains this host. The root host has none. */
  overlayId?: string;
  topOffset?: number;
}

/** A native modal or sheet covers the root host, so each mounts its own. */
export function ToastHost({ overlayId, topOffset }: ToastHostProps): ReactNode {
  const insets = useSafeAreaInsets();
  const topOverlay = useOpenOverlays().findLast(({ kind }) => kind !== 'dialog');

  // With several instances, the library uses the one that rendered last, which can be covered.
  if (topOverlay?.id !== overlayId) return null;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset ?? insets.top + TOAST_HEADER_OFFSET} />;
}
