import { useEffect, useState } from 'react';
import { changeLocalState, useLocalState } from '@/shared/settings/app/use-local-state';
import { sentenceAfter } from './sentences';

/** The sentence on show and a way to change it. It is never the same twice running, even across a restart. */
export function useSentence(): [text: string, change: () => void] {
  const [sentence, setSentence] = useState(() =>
    sentenceAfter(useLocalState.getState().lastPracticeIndex, Math.random()),
  );
  useEffect(() => changeLocalState({ lastPracticeIndex: sentence.id }), [sentence]);
  return [sentence.text, () => setSentence(sentenceAfter(sentence.id, Math.random()))];
}
