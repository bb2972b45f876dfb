import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import type { ExportOptions } from '../../../engine/export/exportOptions';
import type { ExportSummary } from '../../../engine/export/exportSummary';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatBarRange } from '../../format/formatBarRange';
import { formatByteSize } from '../../format/formatByteSize';
import { formatClockTime } from '../../format/formatClockTime';
import { formatCount } from '../../format/formatCount';
import { formatSampleRate } from '../../format/formatSampleRate';
import { describeError } from '../../messages/describeError';
import { useEditorState } from '../session/useEditorSession';
import { Notice } from './Notice';
import type { ExportState } from './useExport';

const CLIPPED_TITLE_BY_FORMAT = {
  mix: 'The mix clipped',
  stems: 'A stem clipped',
  dawProject: 'Some audio clipped',
};

interface ExportStatusProps {
  state: ExportState;
  format: ExportOptions['format'];
  summary: ExportSummary;
}

export function ExportStatus({ state, format, summary }: ExportStatusProps) {
  const sampleRate = useEditorState(({ document }) => document.project.sampleRate);

  if (state.status === 'clipped') {
    return (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        title={CLIPPED_TITLE_BY_FORMAT[format]}
        message="Its loudest parts will sound distorted. Lowering affects only this export."
      />
    );
  }
  if (state.status === 'failed') {
    const message = describeError(state.error);
    return <Notice icon={CircleAlert} tone="error" title="Couldn't export" message={message} />;
  }
  if (!summary.canExport) {
    const message = 'Record or unmute a track first.';
    return <Notice icon={AudioLines} tone="neutral" title="No stems to export" message={message} />;
  }

  const idleLabel =
    format === 'stems' ? formatCount(summary.wavFileCount, 'stem') : formatBarRange(summary.range);
  const details = [
    formatClockTime(Math.round(summary.durationSeconds)),
    formatSampleRate(sampleRate),
    formatByteSize(summary.byteCount),
  ];
  const isRendering = state.status === 'rendering';
  const verb = format === 'mix' ? 'Mixing' : 'Exporting';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text weight="semibold" isTabular>
          {isRendering ? `${verb}… ${Math.round(state.progress * 100)}%` : idleLabel}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
      {isRendering && <ProgressBar label="Export progress" progress={state.progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the height of the progress bar, so that starting an export does not resize the sheet.
  container: { justifyContent: 'center', gap: 8, minHeight: 44, marginBottom: 6 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
