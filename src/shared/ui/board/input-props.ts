import type { ViewProps } from 'react-native';

/** Lets a screen reader press a key. */
export function activation(onActivate: () => void): ViewProps {
  return { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: onActivate };
}

/** On a phone, touching the board takes no focus from the field. */
export const KEEP_FOCUS: ViewProps = {};
