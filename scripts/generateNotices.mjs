// Writes the About screen's list of npm packages: the dependencies in package.json, and every
// package in the phone bundles. It reads the source maps in dist/.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist';
const OUTPUT_PATH = 'src/ui/settings/about/packageNotices.json';

/** The font's own license is in nativeNotices.json. */
const LICENSE_ID_BY_EXPRESSION = {
  'MIT AND OFL-1.1': 'MIT',
  'WTFPL OR ISC': 'ISC',
  '(WTFPL OR MIT)': 'MIT',
  WTFPL: 'public-domain',
  'CC0-1.0': 'public-domain',
  '0BSD': 'public-domain',
};

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledPackageDirectories() {
  return readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => readJson(path.join(BUNDLE_DIRECTORY, filePath)).sources)
    .flatMap(
      (source) => /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source) ?? [],
    );
}

function findCopyrightLine(packageDirectory) {
  const fileName = readdirSync(packageDirectory).find((name) => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(packageDirectory, fileName), 'utf8') : '';
  return /^\s*(Copyright .+)/m.exec(text)?.[1];
}

function createNotice(packageDirectory) {
  const { name, license, author } = readJson(path.join(packageDirectory, 'package.json'));
  // The copyright line in the WTFPL belongs to the license's text.
  const copyrightLine = license.includes('WTFPL') ? undefined : findCopyrightLine(packageDirectory);
  const credit = copyrightLine ?? `By ${author?.name ?? author ?? `the authors of ${name}`}`;
  return {
    name,
    licenseId: LICENSE_ID_BY_EXPRESSION[license] ?? license,
    copyright: credit.replace(/\s*(<.*?>|\(?https?:\S+)/g, '').trim(),
  };
}

const dependencyDirectories = Object.keys(readJson('package.json').dependencies).map(
  (name) => `node_modules/${name}`,
);
const packageDirectories = new Set([...listBundledPackageDirectories(), ...dependencyDirectories]);
const noticesByName = new Map(
  [...packageDirectories].map(createNotice).map((notice) => [notice.name, notice]),
);
const notices = [...noticesByName.keys()].sort().map((name) => noticesByName.get(name));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
