import type { KeyboardSettings } from '@/shared/settings/settings';
import type { Slots } from '@/shared/suggestions/rail';
import type { ShiftState } from '../editing/shift';
import type { Board } from '../layout/board';
import type { FieldTraits } from '../protocol';
import type { Press } from '../touch/touches';

/** Everything that the scene is drawn from. */
export interface View {
  board: Board;
  shift: ShiftState;
  slots: Slots;
  held: readonly Press[];
  settings: KeyboardSettings;
  traits: FieldTraits;
  isReturnDisabled: boolean;
  dark: boolean;
}
