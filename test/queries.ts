import { screen } from '@testing-library/react-native';

export function getLabels(role: string, name?: RegExp): string[] {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function getSessionRowLabels() {
  return getLabels('button', /, \d\d:\d\d, (In progress|Not timed|.*(h|min))$/);
}
