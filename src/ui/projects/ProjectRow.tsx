import { memo, useMemo } from 'react';
import { View } from 'react-native';
import type { FrameRange, ProjectSummary } from '../../domain/types';
import { loadThumbnail } from '../../engine/projects/projectQueries';
import { getAccessibilityActionProps } from '../accessibility/accessibilityProps';
import { Text } from '../components/Text';
import { PlayButton } from '../controls/PlayButton';
import { Touchable } from '../controls/Touchable';
import { formatBpm } from '../format/formatBpm';
import { formatCount } from '../format/formatCount';
import { useEngine } from '../hooks/useEngine';
import { runAction } from '../messages/runAction';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { PlaybackRing } from './PlaybackRing';
import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectRowProps {
  project: ProjectSummary;
  /** The last line: the date of the last edit, or the notes that a search found. */
  caption: string;
  /** Null unless this project is playing. */
  playbackRange: FrameRange | null;
  onOpen: (projectId: string) => void;
  onShowActions: (project: ProjectSummary) => void;
  onTogglePlayback: (projectId: string) => Promise<void>;
}

export const ProjectRow = memo(function ProjectRow({
  project,
  caption,
  playbackRange,
  onOpen,
  onShowActions,
  onTogglePlayback,
}: ProjectRowProps) {
  const engine = useEngine();
  const styles = useStyles();
  const thumbnail = useMemo(() => loadThumbnail(engine, project.id), [engine, project]);
  const hasClips = thumbnail.rows.length > 0;
  const showActions = () => onShowActions(project);

  return (
    <View style={styles.row}>
      <Touchable
        {...getAccessibilityActionProps([
          { name: 'longpress', label: 'Show project actions', onPerform: showActions },
        ])}
        onLongPress={showActions}
        onPress={() => onOpen(project.id)}
        style={styles.card}
      >
        <ProjectThumbnail thumbnail={thumbnail} />
        <View style={[styles.texts, hasClips && styles.textsBesideButton]}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {project.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatBpm(project.bpm)} · {formatCount(project.barCount, 'bar')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </Touchable>
      {/* Outside the card, because VoiceOver cannot reach a button inside another. */}
      {hasClips && (
        <View style={styles.playButton}>
          <PlayButton
            subject={project.name}
            isPlaying={playbackRange !== null}
            onPress={() => runAction(() => onTogglePlayback(project.id))}
          />
          {playbackRange && <PlaybackRing range={playbackRange} />}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { justifyContent: 'center', marginHorizontal: 16, marginBottom: 8 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  textsBesideButton: { marginEnd: MIN_TOUCH_SIZE + 8 },
  name: { marginBottom: 2 },
  playButton: { position: 'absolute', end: 12 },
}));
