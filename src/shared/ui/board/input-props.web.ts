import type { MouseEvent } from 'react';

/** Keys take no pointer events, so a click on one comes from a screen reader or a hardware keyboard. */
export function activation(onActivate: () => void): { onClick: () => void } {
  return { onClick: onActivate };
}

const prevent = (event: MouseEvent): void => event.preventDefault();

/** Otherwise a press would take the focus, and with it the cursor, from the field; and a hold would open a menu. */
export const KEEP_FOCUS = { onMouseDown: prevent, onContextMenu: prevent };
