const { copyFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');
const { bundleScript } = require('./bundle/build.cjs');

/** At every prebuild, puts a fresh engine, model and App Group in the keyboard's folder, so that none can be stale. */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const root = mod.modRequest.projectRoot;
      const target = join(__dirname, 'keyboard');
      writeFileSync(join(target, 'engine.js'), bundleScript(root));
      copyFileSync(join(root, 'src/shared/suggestions/model/model.bin'), join(target, 'model.bin'));
      writeFileSync(
        join(target, 'AppGroup.swift'),
        `// Written by prebuild from app.config.ts.\nlet appGroup = ${JSON.stringify(mod.ios.infoPlist.AppGroup)}\n`,
      );
      return mod;
    },
  ]);
