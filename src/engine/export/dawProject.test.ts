import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import {
  buildAudioFile,
  buildClip,
  buildDocument,
  buildTrack,
  FRAMES_PER_BAR,
} from '../../../test/builders';
import { startExportHarness } from '../../../test/engine/exportHarness';
import { parseWav } from '../../../test/wav';
import { parseZip } from '../../../test/zip';

function parseXml(bytes) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(new TextDecoder().decode(bytes), 'text/xml');
}

function listAttributeValues(xml, tagName, attributeName) {
  return [...xml.getElementsByTagName(tagName)]
    .filter((element) => element.hasAttribute(attributeName))
    .map((element) => element.getAttribute(attributeName));
}

async function exportDawProject(overrides) {
  const document = buildDocument({ barCount: 4, clips: [buildClip()], ...overrides });
  const { runExport } = await startExportHarness([document]);
  const files = await parseZip((await runExport({ format: 'dawProject' })).bytes);
  const { 'project.xml': projectBytes, 'metadata.xml': metadataBytes, ...wavFiles } = files;
  return { wavFiles, xml: parseXml(projectBytes), metadata: parseXml(metadataBytes) };
}

it('holds the tempo and the time signature', async () => {
  const { xml } = await exportDawProject({ bpm: 97.3, beatsPerBar: 7 });

  expect(listAttributeValues(xml, 'Tempo', 'value')).toEqual(['97.3']);
  expect(listAttributeValues(xml, 'TimeSignature', 'numerator')).toEqual(['7']);
});

it.each([
  ['Track', 'name', ['Vocal', 'Bass', 'Master']],
  ['Track', 'color', ['#333333', '#222222']],
  ['Volume', 'value', ['0.5', '1.5', '1']],
  ['Mute', 'value', ['true', 'false', 'false']],
  ['Channel', 'solo', ['false', 'true', 'false']],
  ['Channel', 'role', ['regular', 'regular', 'master']],
])("writes each track's %s %s", async (tagName, attributeName, expectedValues) => {
  const { xml } = await exportDawProject({
    tracks: [
      buildTrack({ name: 'Vocal', colorIndex: 2, volume: 0.5, muted: true }),
      buildTrack({ order: 1, name: 'Bass', volume: 1.5, solo: true }),
    ],
  });

  expect(listAttributeValues(xml, tagName, attributeName)).toEqual(expectedValues);
});

it('places a clip at its bar, in beats', async () => {
  const { xml } = await exportDawProject({ beatsPerBar: 3, clips: [buildClip({ startBar: 1 })] });

  expect(listAttributeValues(xml, 'Clip', 'time')).toEqual(['3']);
  expect(listAttributeValues(xml, 'Clip', 'duration')).toEqual(['6']);
});

it('nests each file as importers expect', async () => {
  const { xml } = await exportDawProject({});

  const tagNames = [];
  for (let node = xml.getElementsByTagName('File')[0]; node.tagName; node = node.parentNode) {
    tagNames.unshift(node.tagName);
  }
  expect(tagNames.join(' ')).toBe('Project Arrangement Lanes Lanes Clips Clip Warps Audio File');
});

it('warps the audio at the tempo, so that it is not stretched', async () => {
  const { xml } = await exportDawProject({ bpm: 96 });

  expect(listAttributeValues(xml, 'Warp', 'time')).toEqual(['0', '8']);
  expect(listAttributeValues(xml, 'Warp', 'contentTime')).toEqual(['0', '5']);
});

it('resolves every id reference', async () => {
  const { xml } = await exportDawProject({});

  const references = [
    ...listAttributeValues(xml, 'Lanes', 'track'),
    ...listAttributeValues(xml, 'Channel', 'destination'),
  ];
  const tagNames = references.map((id) => xml.getElementById(id).tagName);
  expect(tagNames).toEqual(['Track', 'Track', 'Channel', 'Channel']);
});

it('shares one file between copies of a clip, but not with a copy of another gain', async () => {
  const { xml, wavFiles } = await exportDawProject({
    clips: [
      buildClip(),
      buildClip({ id: 'clip-2', startBar: 2, gain: 0.5 }),
      buildClip({ id: 'clip-3', trackId: 'track-2', startBar: 1 }),
    ],
  });

  const [firstName, secondName, ...otherNames] = Object.keys(wavFiles);
  expect(listAttributeValues(xml, 'File', 'path')).toEqual([firstName, secondName, firstName]);
  expect(otherNames).toEqual([]);
});

it('applies trim and clip gain to the file, but not track volume or mute', async () => {
  const { wavFiles } = await exportDawProject({
    tracks: [buildTrack({ volume: 0.1, muted: true })],
    clips: [buildClip({ offsetFrames: 999, endFrames: 5000, gain: 0.5 })],
  });

  const [samples] = parseWav(Object.values(wavFiles)[0]).channels;
  expect([samples[1000], samples[3000], samples[4001]]).toEqual([1000, 2000, 0]);
});

it('adds no fade between the parts of a split clip', async () => {
  const { wavFiles } = await exportDawProject({
    clips: [
      buildClip({ lengthBars: 1, endFrames: FRAMES_PER_BAR }),
      buildClip({ id: 'clip-2', startBar: 1, lengthBars: 1, offsetFrames: FRAMES_PER_BAR }),
    ],
  });

  const [left, right] = Object.values(wavFiles).map((bytes) => parseWav(bytes).channels[0]);
  expect([left.at(-1), right[0]]).toEqual([5937, 5938]);
});

it('exports a project without tracks', async () => {
  const { xml } = await exportDawProject({ tracks: [], clips: [] });

  expect(listAttributeValues(xml, 'Track', 'name')).toEqual(['Master']);
});

describe.each([
  ['keeps markup as text', `<b> &amp; "A" 'B' ]]> 🎸`, `<b> &amp; "A" 'B' ]]> 🎸`],
  ['drops characters that XML cannot hold', 'a\u0001b\u001bc\uffff', 'abc'],
])('%s', (_behavior, text, expectedText) => {
  it('in track and clip names', async () => {
    const { xml } = await exportDawProject({
      tracks: [buildTrack({ name: text })],
      audioFiles: [buildAudioFile({ originalName: text })],
    });

    expect(listAttributeValues(xml, 'Track', 'name')[0]).toBe(expectedText);
    expect(listAttributeValues(xml, 'Clip', 'name')[0]).toBe(expectedText);
  });

  it('in the title and the notes', async () => {
    const { metadata } = await exportDawProject({ name: text, notes: `Verse\n${text}` });

    const texts = [...metadata.documentElement.childNodes].map((node) => node.textContent);
    expect(texts).toEqual([expectedText, `Verse\n${expectedText}`]);
  });
});
