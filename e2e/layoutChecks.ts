// These functions run in the page, through page.evaluate, so they can reference nothing else here.

/** Returns the labels of the controls whose touch target is under 44×44. */
export function findSmallTargets() {
  // The switch is exempt because its target comes from hitSlop, which the DOM does not show.
  const selector =
    'button, input, textarea, [role=button], [role=radio], [role=tab], [role=slider]';
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) && control.role !== 'switch',
    )
    .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Returns the texts that extend beyond the sides of an ancestor. */
export function findOverflowingTexts() {
  function isOverflowing(text: Element) {
    const { left, right } = text.getBoundingClientRect();
    for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { display, overflowX, position, transform } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      if (overflowX === 'auto') return false;
      const bounds = ancestor.getBoundingClientRect();
      // Negative margins of up to 8 px align a control's text with the page.
      if (left < bounds.left - 8 || right > bounds.right + 8) return true;
      if (position === 'fixed' || new DOMMatrix(transform).e !== 0) return false;
    }
    return false;
  }

  return [...document.querySelectorAll('div[dir=auto], h1')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && isOverflowing(text))
    .map((text) => text.textContent);
}
