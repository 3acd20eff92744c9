/* Shows the app at phone width. The transform makes body the containing block of fixed overlays. */
@media (min-width: 500px) {
  html {
    background: #7d867d;
  }

  html body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
    box-shadow: 0 0 48px rgb(0 0 0 / 30%);
  }

  /* Dialogs and sheets take their width from the window. */
  body > div,
  body > div > div {
    max-width: 100%;
  }
}

.preview-notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1000;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--foreground);
  color: var(--background);
  font: 15px/20px Inter_400Regular;
  text-align: left;
  pointer-events: auto;
}

.preview-notification::before {
  content: 'Tilth · now';
  display: block;
  font-family: Inter_600SemiBold;
}

/* A phone has no resize handle and no permanent scroll bar. */
body * {
  resize: none;
  scrollbar-width: none;
}

/*
 * A covered screen keeps its layout on a phone. In a browser React Navigation sets display: none,
 * and FlashList, which then measures every row as 0 high, mounts thousands of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* With overflow: hidden, scrolling a control into view during the slide-in displaces the sheet. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}

/* A phone draws no focus ring around a text input. */
body input,
body textarea {
  outline: none !important;
}

/* Gesture Handler blocks scrolling on its views in a browser. On a phone, a vertical drag scrolls. */
[role='slider'] {
  touch-action: pan-y !important;
}

/* The off-screen clone that captureElement draws. */
body > .preview-capture {
  position: fixed;
  top: 100vh;
  left: 0;
}

.preview-capture,
.preview-capture > div {
  max-width: none;
}

/* html2canvas measures a font's baseline with an image, which Tailwind's reset makes a block. */
body > div > span + img {
  display: inline;
}
