import { startsSentence } from '@/shared/text/sentences';
import type { FieldTraits } from '../protocol';

export type ShiftState = 'off' | 'once' | 'locked';

const DOUBLE_TAP_MS = 300;
const LOOK_BACK = 64;
const WORD_START = /(?:^|\s)["'“‘([{«¿¡]*$/;

export function isAddressField({ keyboardType }: FieldTraits): boolean {
  return keyboardType === 'email' || keyboardType === 'url';
}

/** Whether the field wants a capital after this text. A capital in an address or a password is never wanted. */
export function wantsCapital(before: string, traits: FieldTraits): boolean {
  if (traits.secure || isAddressField(traits)) return false;
  switch (traits.autocapitalization) {
    case 'sentences':
      return startsSentence(before.slice(-LOOK_BACK));
    case 'words':
      return WORD_START.test(before.slice(-LOOK_BACK));
    case 'characters':
      return true;
    case 'none':
      return false;
  }
}

/** What the shift key has asked for, over what the field wants. */
export class Shift {
  asked?: ShiftState;
  private tappedAt = -Infinity;

  tap(current: ShiftState, landedAt: number, liftedAt: number): void {
    const isDouble = landedAt - this.tappedAt <= DOUBLE_TAP_MS;
    this.asked = current === 'locked' ? 'off' : isDouble ? 'locked' : current === 'off' ? 'once' : 'off';
    this.tappedAt = current === 'locked' ? -Infinity : liftedAt;
  }

  /** Another key came between two taps. */
  interrupt(): void {
    this.tappedAt = -Infinity;
  }

  /** The text has changed, so anything but the lock is used up. */
  release(): void {
    if (this.asked !== 'locked') this.asked = undefined;
  }
}
