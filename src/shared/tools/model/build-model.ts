import type { TextSource } from '../text/read-text';
import { chooseWords } from './choose-words';
import { sentencesOf } from './corpus';
import { countNgrams } from './count-ngrams';
import { packContexts } from './pack-contexts';
import { packFile } from './pack-file';
import { packWords } from './pack-words';
import { prune } from './prune';
import { smooth } from './smooth';
import { loadSpelling } from './spelling';
import { tokenStream } from './token-stream';
import { sentenceWeights } from './weights';

const FILE_BYTES = 4_990_000;
/** The empty context's entry for each word. */
const BYTES_PER_WORD = 3.1;

/** The same text always gives the same bytes. */
export function buildModel(sources: readonly TextSource[], progress: (step: string) => void): Uint8Array {
  progress('Splitting sentences');
  const sentences = sentencesOf(sources);
  if (sentences.length === 0) throw new Error('The text holds no words.');
  progress(`Weighing ${sentences.length} sentences`);
  const weights = sentenceWeights(sentences);
  progress('Choosing words');
  const words = chooseWords(sentences, weights, loadSpelling());
  progress(`Counting n-grams of ${words.length} words`);
  const tables = smooth(countNgrams(tokenStream(sentences, weights, words)), words);

  progress(`Pruning ${tables.reduce((sum, { size }) => sum + size, 0)} n-grams`);
  const wordSections = packWords(words, tables[0].probability);
  const wordBytes = Object.values(wordSections).reduce((sum, array) => sum + array.byteLength, 0);
  const budget = FILE_BYTES - wordBytes - words.length * BYTES_PER_WORD;
  const contextSections = packContexts(prune(tables, words.length, budget));
  progress(`Packing ${contextSections.entryWord.length} n-grams in ${contextSections.contextWord.length} contexts`);
  return packFile({ ...wordSections, ...contextSections });
}
