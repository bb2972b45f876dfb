import XmlBuilder from 'fast-xml-builder';
import appConfig from '../../../app.json';
import { MAX_BPM, MIN_BPM } from '../../domain/limits';
import type { Clip, Project, Track } from '../../domain/types';

export interface ClipFile {
  /** The path in the archive. */
  name: string;
  frameCount: number;
}

export interface TrackLane {
  track: Track;
  color: string;
  /** The track's results of `buildClipXml`, concatenated. */
  clipsXml: string;
}

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
/** XML 1.0 cannot hold these, not even escaped. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const MASTER_CHANNEL_ID = 'master-channel';

/** Keys that start with `$` become attributes. The text of a `Clips` element is not escaped. */
function buildXml(elements: object): string {
  const builder = new XmlBuilder({
    attributeNamePrefix: '$',
    ignoreAttributes: false,
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    stopNodes: ['..Clips'],
  });
  return builder.build(elements);
}

function removeNonXmlCharacters(text: string): string {
  return text.replace(NON_XML_CHARACTERS, '');
}

/** An XML id cannot start with a digit, as a UUID may. */
function getTrackXmlId(track: Track): string {
  return `track-${track.order + 1}`;
}

function createChannelElement({ volume, muted, solo }: Pick<Track, 'volume' | 'muted' | 'solo'>) {
  return {
    $audioChannels: 2,
    $solo: solo,
    Mute: { $name: 'Mute', $value: muted },
    Pan: { $name: 'Pan', $unit: 'normalized', $min: 0, $max: 1, $value: 0.5 },
    Volume: { $name: 'Volume', $unit: 'linear', $min: 0, $max: 2, $value: volume },
  };
}

function createTrackElement({ track, color }: TrackLane) {
  return {
    $id: getTrackXmlId(track),
    $name: removeNonXmlCharacters(track.name),
    $color: color,
    $contentType: 'audio',
    $loaded: true,
    Channel: {
      $id: `${getTrackXmlId(track)}-channel`,
      $role: 'regular',
      $destination: MASTER_CHANNEL_ID,
      ...createChannelElement(track),
    },
  };
}

function createMasterTrackElement() {
  return {
    $id: 'master',
    $name: 'Master',
    $contentType: 'audio',
    $loaded: true,
    Channel: {
      $id: MASTER_CHANNEL_ID,
      $role: 'master',
      ...createChannelElement({ volume: 1, muted: false, solo: false }),
    },
  };
}

/** Apart from `buildProjectXml`, so that a project with thousands of clips can yield between them. */
export function buildClipXml(project: Project, clip: Clip, name: string, file: ClipFile): string {
  const durationSeconds = file.frameCount / project.sampleRate;
  return buildXml({
    Clip: {
      $name: removeNonXmlCharacters(name),
      $time: clip.startBar * project.beatsPerBar,
      $duration: clip.lengthBars * project.beatsPerBar,
      $playStart: 0,
      Warps: {
        $timeUnit: 'beats',
        $contentTimeUnit: 'seconds',
        Audio: {
          $channels: 1,
          $sampleRate: project.sampleRate,
          $duration: durationSeconds,
          File: { $path: file.name },
        },
        // The slope equals the tempo, so the audio is not stretched.
        Warp: [
          { $time: 0, $contentTime: 0 },
          { $time: (durationSeconds * project.bpm) / 60, $contentTime: durationSeconds },
        ],
      },
    },
  });
}

export function buildProjectXml(project: Project, lanes: TrackLane[]): string {
  const laneElements = lanes.map(({ track, clipsXml }) => ({
    $track: getTrackXmlId(track),
    Clips: clipsXml,
  }));
  const projectElement = {
    $version: '1.0',
    Application: { $name: 'Audio Grid Sequencer', $version: appConfig.expo.version },
    Transport: {
      Tempo: { $id: 'tempo', $unit: 'bpm', $min: MIN_BPM, $max: MAX_BPM, $value: project.bpm },
      TimeSignature: { $id: 'time-signature', $numerator: project.beatsPerBar, $denominator: 4 },
    },
    Structure: { Track: [...lanes.map(createTrackElement), createMasterTrackElement()] },
    Arrangement: { $id: 'arrangement', Lanes: { $timeUnit: 'beats', Lanes: laneElements } },
  };
  return XML_DECLARATION + buildXml({ Project: projectElement });
}

export function buildMetadataXml({ name, notes }: Project): string {
  const metadata = { Title: removeNonXmlCharacters(name), Comment: removeNonXmlCharacters(notes) };
  return XML_DECLARATION + buildXml({ MetaData: metadata });
}
