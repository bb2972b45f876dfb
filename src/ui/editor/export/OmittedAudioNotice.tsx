import VolumeX from 'lucide-react-native/icons/volume-x';
import { getAudioFileName } from '../../../domain/names';
import type { ExportSummary } from '../../../engine/export/exportSummary';
import { formatNames } from '../../format/formatNames';
import { useEditorState } from '../session/useEditorSession';
import { Notice } from './Notice';

/** Names the audio that is on the grid but will not be in the export. */
export function OmittedAudioNotice({ summary }: { summary: ExportSummary }) {
  const missingAudioFileIds = useEditorState((state) => state.missingAudioFileIds);
  const { audioFiles, silencedTracks } = summary;
  const missingFiles = audioFiles.filter(({ id }) => missingAudioFileIds.has(id));
  const mutedTracks = silencedTracks.filter((track) => track.muted);
  const unsoloedTracks = silencedTracks.filter((track) => !track.muted);
  const lines = [
    { cause: 'Missing audio', names: missingFiles.map(getAudioFileName) },
    { cause: 'Muted', names: mutedTracks.map((track) => track.name) },
    { cause: 'Silenced by solo', names: unsoloedTracks.map((track) => track.name) },
  ]
    .filter(({ names }) => names.length > 0)
    .map(({ cause, names }) => `${cause}: ${formatNames(names)}`);

  if (lines.length === 0) return null;
  return (
    <Notice icon={VolumeX} tone="neutral" title="Not in this export" message={lines.join('\n')} />
  );
}
