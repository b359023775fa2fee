import { StyleSheet, View } from 'react-native';

import { MeadowScene } from '@/games/quiz/MeadowScene';
import { Picture } from '@/games/quiz/Picture';

import { LESSON_ILLUSTRATIONS, type LessonIllustrationName } from './lessonIllustrations';

/** Above this height only the sky grows, so that both ground pictures fit the width. */
const MAX_PICTURE_AREA_HEIGHT = 300;
// Shares of the picture area's height.
const MAIN_SIZE = 0.68;
const COMPANION_SIZE = 0.34;
const SKY_SIZE = 0.27;

interface LessonIllustrationProps {
  name: LessonIllustrationName;
  height: number;
}

export function LessonIllustration({ name, height }: LessonIllustrationProps) {
  const { main, companion, sky } = LESSON_ILLUSTRATIONS[name];
  const areaHeight = Math.min(height, MAX_PICTURE_AREA_HEIGHT);
  return (
    <MeadowScene style={{ height }}>
      {sky !== undefined && (
        <Picture source={sky} size={areaHeight * SKY_SIZE} style={styles.sky} />
      )}
      <View style={styles.ground}>
        <Picture source={main} size={areaHeight * MAIN_SIZE} />
        {companion !== undefined && (
          <Picture source={companion} size={areaHeight * COMPANION_SIZE} />
        )}
      </View>
    </MeadowScene>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: '7%', right: '7%' },
  ground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: 10,
  },
});
