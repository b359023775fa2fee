import { Text, type TextProps } from '@/components/base/Text';

import { MAX_GAME_FONT_SCALE } from './layout';

export function QuizText(props: TextProps) {
  return <Text maxFontSizeMultiplier={MAX_GAME_FONT_SCALE} selectable={false} {...props} />;
}
