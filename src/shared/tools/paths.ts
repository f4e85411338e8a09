import { join } from 'node:path';

/** npm runs every script from the project's root. */
export const ROOT = process.cwd();
export const MODEL_PATH = join(ROOT, 'src/shared/suggestions/model/model.bin');
