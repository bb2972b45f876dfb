import { countFramesPastBarLimit, type TakeTempo } from '../../../domain/edits/takeTempoEdits';
import { MAX_BAR_COUNT } from '../../../domain/limits';
import type { ProjectDocument } from '../../../domain/types';
import { Text } from '../../components/Text';
import { formatClockTime } from '../../format/formatClockTime';

interface BarLimitNoticeProps {
  document: ProjectDocument;
  clipId: string;
  tempo: TakeTempo;
}

export function BarLimitNotice({ document, clipId, tempo }: BarLimitNoticeProps) {
  const cutFrameCount = countFramesPastBarLimit(document, clipId, tempo);
  if (cutFrameCount === 0) return null;

  const cutTime = formatClockTime(Math.ceil(cutFrameCount / document.project.sampleRate));
  return (
    <Text role="alert" variant="caption" color="accentText">
      {`At this tempo the last ${cutTime} falls after bar ${MAX_BAR_COUNT} and won't play. The whole recording stays in Takes.`}
    </Text>
  );
}
