const path = require('node:path');
const expoTransformer = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');
const { version: zodVersion } = require('zod/package.json');

const ZOD_IN_USE = require.resolve('@pathlamp/domain/zod');

/** Metro keeps all of a library, which for zod is mostly other languages' messages. esbuild keeps what is used. */
function transform(file) {
  if (path.resolve(file.options.projectRoot, file.filename) !== ZOD_IN_USE)
    return expoTransformer.transform(file);
  const { outputFiles } = buildSync({ entryPoints: [ZOD_IN_USE], bundle: true, format: 'esm', write: false });
  return expoTransformer.transform({ ...file, src: outputFiles[0].text });
}

module.exports = { transform, getCacheKey: (options) => expoTransformer.getCacheKey(options) + zodVersion };
