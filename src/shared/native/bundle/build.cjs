// CommonJS, because Expo's config plugins are loaded with `require`.
const { join } = require('node:path');
const { buildSync } = require('esbuild');

/**
 * One script for a bare JavaScriptCore context, with the entry's exports in the global `globalName`.
 * @param {string} root The project's folder.
 * @returns {string}
 */
function bundleScript(root, entry = 'src/shared/native/bundle/entry.ts', globalName = 'Engine') {
  const { outputFiles } = buildSync({
    entryPoints: [join(root, entry)],
    absWorkingDir: root,
    bundle: true,
    minify: true,
    format: 'iife',
    globalName,
    target: 'safari16',
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = { bundleScript };
