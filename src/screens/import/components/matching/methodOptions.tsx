import { Icon } from '@/components/Icon';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { METHOD_LABELS, WEEDING_METHODS } from '@/lib/sessions/method';

export const METHOD_OPTIONS = WEEDING_METHODS.map((method) => ({
  value: method,
  label: METHOD_LABELS[method],
  icon: <Icon glyph={METHOD_STYLES[method].glyph} color={METHOD_STYLES[method].color} />,
}));
