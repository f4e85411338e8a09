import type { ReactElement } from 'react';
import { useKeyboardPresence } from '@/shared/settings/app/use-keyboard-presence';
import { useScene } from '@/shared/ui/board/use-scene';
import { SaveFailure } from '@/shared/ui/save-failure';
import { Words } from '@/shared/ui/words';

interface Props {
  usesOwnBoard: boolean;
  askedForOtherKeyboard: boolean;
}

/** Whatever there is to say about the keyboard in use. Mostly nothing. */
export function Hints({ usesOwnBoard, askedForOtherKeyboard }: Props): ReactElement {
  const isHeard = useKeyboardPresence(({ isShowing }) => isShowing);
  const problem = useScene((scene) => scene.problem);
  const hints = [
    !usesOwnBoard && !isHeard && 'Tap the field, then hold the globe key and choose One Hand Keyboard.',
    usesOwnBoard && problem && `${problem} You can type, but without its suggestions.`,
    askedForOtherKeyboard && 'On iOS this key opens Emoji and your other keyboards.',
  ].filter((hint) => typeof hint === 'string');
  return (
    <>
      <SaveFailure />
      {hints.map((hint) => (
        <Words key={hint} kind="note" role="status">
          {hint}
        </Words>
      ))}
    </>
  );
}
