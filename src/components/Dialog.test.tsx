import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { fillNewSession, pressButton } from '@test/userActions';

/** Ignores the views outside the native screen, which iOS does not treat as its ancestors. */
function isFormHidden() {
  let element = screen.getByLabelText('Plot', { includeHiddenElements: true });
  const ancestorValues = [];
  while (
    element.parent &&
    String(element.type) !== 'RNSModalScreen' &&
    String(element.type) !== 'RNSScreen'
  ) {
    ancestorValues.push(element.props['aria-hidden']);
    element = element.parent;
  }
  return ancestorValues.includes(true);
}

describe('a dialog over the form', () => {
  beforeEach(async () => {
    await renderApp();
    await fillNewSession();
    await pressButton('Cancel');
  });

  it('hides the form from screen readers within its native screen', () => {
    expect(isFormHidden()).toBe(true);
  });

  it('exposes the form again when it closes', async () => {
    await pressButton('Keep editing');

    expect(isFormHidden()).toBe(false);
  });
});
