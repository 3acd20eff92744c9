import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Gives image the size that object-fit: cover draws, because html2canvas ignores that property. */
function applyCoverSize(image: HTMLImageElement): void {
  const { width, height, naturalWidth, naturalHeight } = image;
  const scale = Math.max(width / naturalWidth, height / naturalHeight);
  Object.assign(image.style, {
    maxWidth: 'none',
    width: `${naturalWidth * scale}px`,
    height: `${naturalHeight * scale}px`,
    left: `${(width - naturalWidth * scale) / 2}px`,
    top: `${(height - naturalHeight * scale) / 2}px`,
  });
}

/**
 * In a browser, react-native-view-shot draws with html2canvas. Unlike a phone, that applies the
 * transforms of the view's ancestors, so this captures a clone that has none.
 */
export async function captureElement(viewRef: RefObject<View | null>): Promise<string> {
  if (!(viewRef.current instanceof HTMLElement)) throw new Error('viewRef holds no element');
  const clone = viewRef.current.cloneNode(true) as HTMLElement;
  clone.classList.add('preview-capture');
  // html2canvas otherwise copies and lays out the whole app first.
  for (const element of document.body.children) element.setAttribute('data-html2canvas-ignore', '');
  document.body.append(clone);
  try {
    for (const image of clone.querySelectorAll('img')) {
      image.loading = 'eager';
      await image.decode();
      applyCoverSize(image);
    }
    return await captureRef(clone, { format: 'jpg', quality: 0.9, result: 'base64' });
  } finally {
    clone.remove();
  }
}
