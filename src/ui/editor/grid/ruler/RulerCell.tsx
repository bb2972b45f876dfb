import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { BarRange } from '../../../../domain/types';
import { seekOnRuler, setLoopEnd, setLoopStart } from '../../../../engine/rulerCommands';
import { getAccessibilityActionProps } from '../../../accessibility/accessibilityProps';
import { runAction } from '../../../messages/runAction';
import { useEditorSession } from '../../session/useEditorSession';
import { BarRangeButton } from '../BarRangeButton';
import { describeBars } from '../describeBars';
import { getRangeStyle } from '../geometry/rangeStyles';
import { BarNumber } from './BarNumber';

export const RulerCell = memo(function RulerCell({
  barWidth,
  ...range
}: BarRange & { barWidth: number }) {
  const session = useEditorSession();
  const { editor } = session;

  return (
    <BarRangeButton
      aria-label={`Ruler, ${describeBars(range)}`}
      {...getAccessibilityActionProps([
        {
          name: 'startLoop',
          label: 'Start the loop here',
          onPerform: () => setLoopStart(editor, range.startBar),
        },
        {
          name: 'endLoop',
          label: 'End the loop here',
          onPerform: () => setLoopEnd(editor, range.endBar),
        },
      ])}
      range={range}
      onPress={(barPosition) => runAction(() => seekOnRuler(session, Math.floor(barPosition)))}
      style={[getRangeStyle(range), styles.cell]}
    >
      <BarNumber barIndex={range.startBar} barWidth={barWidth} color="textMuted" />
    </BarRangeButton>
  );
});

const styles = StyleSheet.create({
  cell: { top: 0, bottom: 0, justifyContent: 'center', paddingTop: 4 },
});
