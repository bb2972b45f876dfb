import packageLock from '../../../../package-lock.json';
import packageManifest from '../../../../package.json';
import { LICENSES, listLicenseParagraphs } from './licenses';
import { NOTICES } from './notices';
import packageNotices from './packageNotices.json';

// After a change of dependencies, run `npm run generate:notices`.

const listedNames = packageNotices.map(({ name }) => name);

it('lists every dependency', () => {
  const dependencyNames = Object.keys(packageManifest.dependencies);

  expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});

it('lists no package that is removed or used only for development', () => {
  const productionNames = Object.entries(packageLock.packages)
    .filter(([, lockedPackage]) => !lockedPackage.dev)
    .map(([directory]) => directory.split('node_modules/').at(-1));

  expect(listedNames.filter((name) => !productionNames.includes(name))).toEqual([]);
});

it('has the license text of every notice', () => {
  expect(NOTICES.filter(({ licenseId }) => !(licenseId in LICENSES))).toEqual([]);
});

it("omits a license template's sample copyright line", () => {
  expect(listLicenseParagraphs('MIT').slice(0, 2)).toEqual([
    'MIT License',
    expect.stringMatching(/^Permission is hereby granted/),
  ]);
});
