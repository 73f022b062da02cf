import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { CLIPS } from '@/content/clips';
import { POSTERS } from '@/content/posters';
import { createStyles } from '@/theme';

import { useClipPlayback } from './useClipPlayback';

export interface ExerciseClipProps {
  exerciseId: string;
  /** What screen readers speak in place of the clip. */
  label: string;
  playing: boolean;
  mirrored?: boolean;
  /** False shows the poster alone and loads no video. */
  videoOn?: boolean;
  /** The epoch ms at which repetition 1 began, or null to loop freely. */
  startedAt?: number | null;
  /** Sizes the box, for example with `flex` or `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
  /** Overlays, which are never mirrored. */
  children?: ReactNode;
  testID?: string;
}

export function ExerciseClip({
  exerciseId,
  label,
  playing,
  mirrored = false,
  videoOn = true,
  startedAt = null,
  style,
  children,
  testID,
}: ExerciseClipProps) {
  const styles = useStyles();
  const source = CLIPS[exerciseId];
  const poster = (
    <View testID="clip-poster" style={[styles.layer, styles.poster]}>
      <Image source={POSTERS[exerciseId]} resizeMode="contain" style={styles.layer} />
    </View>
  );

  return (
    <View testID={testID} style={[styles.box, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.layer, styles.stage, mirrored && styles.mirrored]}
      >
        <View style={styles.square}>
          {videoOn && source !== undefined ? (
            <ClipVideo
              key={exerciseId}
              source={source}
              playing={playing}
              startedAt={startedAt}
              poster={poster}
            />
          ) : (
            poster
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

interface ClipVideoProps {
  source: number;
  playing: boolean;
  startedAt: number | null;
  poster: ReactNode;
}

function ClipVideo({ source, playing, startedAt, poster }: ClipVideoProps) {
  const styles = useStyles();
  const player = useVideoPlayer(source, configurePlayer);
  const isLoaded = useIsLoaded(player);
  // A loaded video always has a frame in a browser, where a cached clip can miss the event.
  const [hasFirstFrame, setHasFirstFrame] = useState(Platform.OS === 'web');
  useClipPlayback(player, playing && isLoaded, startedAt);

  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        // Android's default surface ignores rounded corners and mirroring.
        surfaceType="textureView"
        playsInline
        allowsVideoFrameAnalysis={false}
        onFirstFrameRender={() => setHasFirstFrame(true)}
        testID="clip-video"
        style={styles.layer}
      />
      {!(isLoaded && hasFirstFrame) && poster}
    </>
  );
}

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // Even a muted player stops the user's music by default.
  player.audioMixingMode = 'mixWithOthers';
}

/** True from the first 'readyToPlay' until an error. The 'loading' status of a seek is ignored. */
function useIsLoaded(player: VideoPlayer): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    function handleStatus({ status }: { status: VideoPlayerStatus }) {
      if (status === 'readyToPlay' || status === 'error') setIsLoaded(status === 'readyToPlay');
    }
    const subscription = player.addListener('statusChange', handleStatus);
    handleStatus(player);
    return () => subscription.remove();
  }, [player]);

  return isLoaded;
}

const useStyles = createStyles(({ colors, radii }) => ({
  box: { overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colors.clip },
  layer: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  // The figure is cropped at the clip's lower edge, so in a tall box that edge meets the box's.
  stage: { alignItems: 'center', justifyContent: 'flex-end' },
  square: { width: '100%', maxHeight: '100%', aspectRatio: 1 },
  poster: { backgroundColor: colors.clip },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
