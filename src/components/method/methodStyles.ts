import HandGrab from 'lucide-react-native/icons/hand-grab';
import Shapes from 'lucide-react-native/icons/shapes';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ColorToken } from '@/hooks/useColor';
import type { WeedingMethod } from '@/lib/sessions/method';
import type { Glyph } from '../Icon';
import { Hoe, Mower } from './methodGlyphs';

interface MethodStyle {
  glyph: Glyph;
  color: ColorToken;
  textClassName: string;
  tintClassName: string;
  borderClassName: string;
}

// Tailwind compiles only the class names that appear whole in the source.
export const METHOD_STYLES: Record<WeedingMethod, MethodStyle> = {
  manual_pulling: {
    glyph: HandGrab,
    color: 'method-manual-pulling',
    textClassName: 'text-method-manual-pulling',
    tintClassName: 'bg-method-manual-pulling/12',
    borderClassName: 'border-method-manual-pulling',
  },
  hoeing: {
    glyph: Hoe,
    color: 'method-hoeing',
    textClassName: 'text-method-hoeing',
    tintClassName: 'bg-method-hoeing/12',
    borderClassName: 'border-method-hoeing',
  },
  mowing: {
    glyph: Mower,
    color: 'method-mowing',
    textClassName: 'text-method-mowing',
    tintClassName: 'bg-method-mowing/12',
    borderClassName: 'border-method-mowing',
  },
  herbicide: {
    glyph: SprayCan,
    color: 'method-herbicide',
    textClassName: 'text-method-herbicide',
    tintClassName: 'bg-method-herbicide/12',
    borderClassName: 'border-method-herbicide',
  },
  other: {
    glyph: Shapes,
    color: 'method-other',
    textClassName: 'text-method-other',
    tintClassName: 'bg-method-other/12',
    borderClassName: 'border-method-other',
  },
};
