import { importFile } from '../../support/importFile';
import { openNewProject } from '../../support/steps';
import { captureAtText, captureScene, test } from '../support/capture';
import { exhaustStorage, setFileStoreDelay } from '../support/conditions';
import { encodeSamples, synthesizeBars } from '../support/instruments';
import { EDGE_CASE_SONG, KITCHEN_CHORUS, LONG_NAME } from '../support/songs';
import { openSong, selectMenuItem, tapButton, tapText } from '../support/steps';

test('import', async ({ page }) => {
  await openNewProject(page);
  await importFile(page, 'lyrics.mp3', Buffer.from('not audio'));
  await captureAtText(page, 'import-failed', "Couldn't read this file");
  await setFileStoreDelay(page, 300);
  await importFile(page, `${LONG_NAME}.wav`, encodeSamples(synthesizeBars('guitar', 120, 8)));
  await captureAtText(page, 'import-decoding', 'Importing');
  await captureAtText(page, 'import-progress', /^[1-9]\d%$/);
});

test('export of a song', async ({ page }) => {
  await openSong(page, KITCHEN_CHORUS);
  await selectMenuItem(page, 'Export');
  await captureScene(page, 'export');
  await tapText(page, 'Stems');
  await captureScene(page, 'export-stems');
  await tapText(page, 'DAW project');
  await captureScene(page, 'export-daw-project');
  await tapText(page, 'Mix');
  await setFileStoreDelay(page, 50);
  await tapButton(page, 'Export and share');
  await captureAtText(page, 'export-progress', /Mixing… [2-9]\d%/);
  await setFileStoreDelay(page, 0);
  await captureAtText(page, 'export-clipped', 'Share anyway');
  await tapButton(page, 'Share anyway');
  await captureAtText(page, 'export-done', 'Share again');
});

test('export with omitted audio', async ({ page }) => {
  await openSong(page, EDGE_CASE_SONG);
  await selectMenuItem(page, 'Export');
  await captureScene(page, 'export-omitted-audio');
  await exhaustStorage(page);
  await tapButton(page, 'Export and share');
  await captureAtText(page, 'export-failed', "Couldn't export");
});

test('export of an empty project', async ({ page }) => {
  await openNewProject(page);
  await selectMenuItem(page, 'Export');
  await tapText(page, 'Stems');
  await captureAtText(page, 'export-no-stems', 'No stems');
  await tapText(page, 'Mix');
  await tapButton(page, 'Export and share');
  await captureAtText(page, 'export-silent', 'Export a silent file?');
});
