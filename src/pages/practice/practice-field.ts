import type { BoardField } from '@/shared/ui/board/board-host';
import type { FieldProps } from '@/shared/ui/field';

/** The Practice field as both the board and the screen use it. Its text is only ever in memory. */
export interface PracticeField {
  field: BoardField & { clear(): void };
  props: FieldProps;
}
