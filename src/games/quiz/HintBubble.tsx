import { Icon } from '@/components/base/Icon';
import { createStyles } from '@/styles';

import { useIsCompact } from './layout';
import { PopIn } from './PopIn';
import { QuizText } from './QuizText';

export function HintBubble({ text }: { text: string }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <PopIn key={text} style={styles.bubble}>
      <Icon name="lightbulb-on-outline" size={18} color="rewardText" />
      <QuizText variant={isCompact ? 'captionStrong' : 'label'} style={styles.text}>
        {text}
      </QuizText>
    </PopIn>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radii.row,
    backgroundColor: colors.rewardTint,
    ...shadows.card,
  },
  text: { flexShrink: 1 },
}));
