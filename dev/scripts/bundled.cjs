const { readFileSync, readdirSync } = require('node:fs');

/** The source files in a platform's release bundles, from the maps that `npm run build` leaves. */
const bundledSources = (platform) =>
  readdirSync(`dist/maps/${platform}`).flatMap(
    (file) => JSON.parse(readFileSync(`dist/maps/${platform}/${file}`, 'utf8')).sources,
  );

/** The folder of each package that ships in a phone bundle. */
function bundledPackages() {
  const folders = ['android', 'ios']
    .flatMap(bundledSources)
    .flatMap(
      (source) => /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
    );
  return [...new Set(folders)].sort();
}

module.exports = { bundledPackages, bundledSources };
