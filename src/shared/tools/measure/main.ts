import { loadBundle } from '../drive/load-bundle';
import { Typist } from '../drive/typist';
import { VirtualHost } from '../drive/virtual-host';
import { plainWords } from '../text/plain-words';
import { readLines } from '../text/read-text';
import { measureSlips } from './slips';
import { measureTaps } from './taps';
import { measureTypos } from './typos';

const MEASURES = new Map([
  ['taps', measureTaps],
  ['slips', measureSlips],
  ['typos', measureTypos],
]);

const [name, file] = process.argv.slice(2);
const measure = MEASURES.get(name);
if (!measure || !file) throw new Error('Usage: npm run measure -- (taps | slips | typos) TEXT_FILE');
const lines = readLines(file)
  .map(plainWords)
  .filter((words) => words.length > 0);
if (lines.length === 0) throw new Error(`${file} holds no words.`);
console.log(JSON.stringify(measure(new Typist(new VirtualHost(loadBundle())), lines)));
