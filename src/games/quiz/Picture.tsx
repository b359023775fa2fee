import { Image, type ImageProps, type ImageRequireSource, StyleSheet, View } from 'react-native';

interface PictureProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  source: ImageRequireSource;
  /** Width and height in dp. By default the picture fills its parent. */
  size?: number;
}

/** A decorative image file. */
export function Picture({ source, size, style, resizeMode = 'contain' }: PictureProps) {
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={[{ width: size ?? '100%', height: size ?? '100%' }, style]}
    />
  );
}

/** Loads a round's pictures in advance, so that a slow connection does not use up its time. */
export function PicturePreloader({ sources }: { sources: readonly ImageRequireSource[] }) {
  return (
    <View style={styles.hidden}>
      {sources.map((source, index) => (
        <Picture key={index} source={source} size={1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
});
