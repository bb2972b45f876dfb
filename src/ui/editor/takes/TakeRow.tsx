import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { getAudioFileName } from '../../../domain/names';
import type { TakeListItem } from '../../../domain/takeList';
import type { Track } from '../../../domain/types';
import { Text } from '../../components/Text';
import { IconButton } from '../../controls/IconButton';
import { PlayButton } from '../../controls/PlayButton';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useEditorState } from '../session/useEditorSession';
import { TakeWaveform } from './TakeWaveform';

export const TAKE_ROW_HEIGHT = 68;

interface TakeRowProps {
  take: TakeListItem;
  isPlaying: boolean;
  onPlayPress: () => void;
  onPlacePress: () => void;
}

function describeUsage(tracks: Track[]): string {
  if (tracks.length === 0) return 'Not on the grid';
  return tracks.length === 1 ? `On ${tracks[0].name}` : `On ${tracks.length} tracks`;
}

export function TakeRow({ take, isPlaying, onPlayPress, onPlacePress }: TakeRowProps) {
  const styles = useStyles();
  const isMissing = useEditorState((state) => state.missingAudioFileIds.has(take.audioFile.id));
  const name = getAudioFileName(take.audioFile);

  return (
    <View style={styles.row}>
      <PlayButton
        subject={name}
        isPlaying={isPlaying}
        isDisabled={isMissing}
        onPress={onPlayPress}
      />
      <View accessible style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color={isMissing ? 'record' : 'textMuted'} numberOfLines={1}>
          {isMissing ? 'Missing audio' : describeUsage(take.tracks)}
        </Text>
      </View>
      {!isMissing && <TakeWaveform take={take} isPlaying={isPlaying} />}
      <IconButton
        icon={Plus}
        label={`Put ${name} on the grid`}
        color="accentText"
        isDisabled={isMissing}
        onPress={onPlacePress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: TAKE_ROW_HEIGHT,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  labels: { flex: 1, marginLeft: 4 },
}));
