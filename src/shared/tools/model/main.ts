import { renameSync, writeFileSync } from 'node:fs';
import { MODEL_PATH } from '../paths';
import { readFolder } from '../text/read-text';
import { buildModel } from './build-model';

const [folder, output = MODEL_PATH] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run model -- TEXT_FOLDER [OUTPUT_FILE]');
console.error(`Reading ${folder}`);
const bytes = buildModel(readFolder(folder), console.error);
// Renamed into place, so that a failure leaves the old model whole.
writeFileSync(`${output}.new`, bytes);
renameSync(`${output}.new`, output);
console.error(`Wrote ${output}: ${bytes.length} bytes`);
