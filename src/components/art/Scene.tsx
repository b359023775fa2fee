import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import NightScene from '@assets/art/scenes/night.svg';
import OnboardingDayScene from '@assets/art/scenes/onboarding-day.svg';
import OnboardingNightScene from '@assets/art/scenes/onboarding-night.svg';
import PodiumScene from '@assets/art/scenes/podium.svg';
import RainforestScene from '@assets/art/scenes/rainforest.svg';
import TreeDetailScene from '@assets/art/scenes/tree-detail.svg';

import { CoverArt, type CoverArtProps } from './CoverArt';

const SCENES = {
  onboardingDay: { asset: OnboardingDayScene, anchor: 'top' },
  onboardingNight: { asset: OnboardingNightScene, anchor: 'top' },
  treeDetail: { asset: TreeDetailScene },
  night: { asset: NightScene },
  podium: { asset: PodiumScene },
  rainforest: { asset: RainforestScene },
} satisfies Record<string, CoverArtProps>;

export type SceneName = keyof typeof SCENES;

type SceneProps = {
  name: SceneName;
  /** Sizes the scene. Without it the scene fills its parent as a background. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

export function Scene({ name, style = StyleSheet.absoluteFill, children }: SceneProps) {
  return (
    <View style={[styles.scene, style]}>
      <CoverArt {...SCENES[name]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});
