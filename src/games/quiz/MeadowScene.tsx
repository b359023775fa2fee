import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import horizon from '@assets/games/quiz/horizon.png';

import { Gradient } from '@/components/base/Gradient';
import { quizSceneColors } from '@/styles/tokens/quizColors';

import { Picture } from './Picture';

const HORIZON_HEIGHT = 94;

interface MeadowSceneProps {
  /** Extra grass below the horizon, in dp. */
  groundHeight?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sky with a forest on the horizon, behind `children`. */
export function MeadowScene({ groundHeight = 0, style, children }: MeadowSceneProps) {
  return (
    <View style={[styles.scene, style]}>
      <Gradient colors={quizSceneColors.meadowSky} />
      {/* The ground reaches 1 dp under the horizon, or the sky would show in the seam. */}
      <View style={[styles.ground, { height: groundHeight + 1 }]} />
      <Picture
        source={horizon}
        resizeMode="stretch"
        style={[styles.horizon, { bottom: groundHeight }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  ground: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    backgroundColor: quizSceneColors.grass,
  },
  horizon: { position: 'absolute', height: HORIZON_HEIGHT },
});
