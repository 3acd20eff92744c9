import { html } from './html';

/** The shapes of assets/app-mark.svg. */
export const APP_MARK = html`<svg viewBox="0 0 120 120">
  <rect width="120" height="120" rx="28" fill="#1d4a2f" />
  <path d="M60 58C58 38 70 25 91 25c1 21-11 34-31 33z" fill="#c5e887" />
  <path d="M60 66C44 68 31 59 30 41c18-2 30 8 30 25z" fill="#86c971" />
  <g fill="none" stroke-linecap="round" stroke-width="5">
    <path d="M60 78V58" stroke="#c5e887" />
    <path d="M28 85q32-13 64 0" stroke="#f4f2ea" />
    <path d="M41 95q19-7 38 0" stroke="#f4f2ea" opacity=".55" />
  </g>
</svg>`;
