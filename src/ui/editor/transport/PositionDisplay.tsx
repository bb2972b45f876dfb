import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { getPlayheadPosition } from '../../../domain/playheadPosition';
import { Text } from '../../components/Text';
import { formatClockTime } from '../../format/formatClockTime';
import { useEditorState, useTransportState } from '../session/useEditorSession';

/** More digits get a smaller font, so that the display keeps its width. */
function getPositionVariant(barNumber: number) {
  if (barNumber < 10) return 'headline';
  return barNumber < 100 ? 'sheetTitle' : 'button';
}

/** Renders once per beat or second. */
export function PositionDisplay() {
  const project = useEditorState((state) => state.document.project);
  const isTakeActive = useEditorState((state) => state.isTakeActive);
  const { barNumber, beatNumber, wholeSeconds } = useTransportState(
    useShallow((state) => getPlayheadPosition(state.playheadBar, project)),
  );
  const time = formatClockTime(wholeSeconds);

  return (
    <View
      accessible
      role="timer"
      aria-label={`Position: bar ${barNumber}, beat ${beatNumber}, ${time}`}
      style={styles.display}
    >
      <Text
        variant={getPositionVariant(barNumber)}
        color={isTakeActive ? 'record' : 'text'}
        isTabular
        allowFontScaling={false}
        style={styles.position}
      >
        {`${barNumber}.${beatNumber}`}
      </Text>
      <Text variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={1.2}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { minWidth: 50, alignItems: 'flex-end', paddingRight: 4 },
  position: { lineHeight: 30 },
});
