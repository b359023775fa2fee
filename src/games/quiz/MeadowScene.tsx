import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import horizon from '@assets/games/quiz/horizon.png';
import Sky from '@assets/games/quiz/sky.svg';

import { Picture } from './Picture';

interface MeadowSceneProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sky with a forest on the horizon. Its bottom edge has the colour of the meadow. */
export function MeadowScene({ style, children }: MeadowSceneProps) {
  return (
    <View style={style}>
      <Sky aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill} />
      <Picture source={horizon} resizeMode="stretch" style={styles.horizon} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  horizon: { position: 'absolute', bottom: 0, height: 94 },
});
