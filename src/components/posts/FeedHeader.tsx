import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FeedScope } from '@/api/posts';
import { Avatar } from '@/components/art';
import { Card, Chip, ChipRow, IconBadge, Notice, Text } from '@/components/base';
import { useSession } from '@/hooks';
import { createStyles, useHasLargeText } from '@/styles';

const SCOPES: FeedScope[] = ['city', 'friends'];

interface FeedHeaderProps {
  selectedScope: FeedScope;
  onSelectScope: (scope: FeedScope) => void;
}

export function FeedHeader({ selectedScope, onSelectScope }: FeedHeaderProps) {
  const { t } = useTranslation('posts');
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { user } = useSession();
  return (
    <>
      <ChipRow>
        {SCOPES.map((scope) => (
          <Chip
            key={scope}
            label={t(`scopes.${scope}`)}
            isSelected={scope === selectedScope}
            onPress={() => onSelectScope(scope)}
          />
        ))}
      </ChipRow>
      <Card
        variant="deep"
        padding="ms"
        accessibilityLabel={t('compose')}
        onPress={() => navigation.navigate('PostComposer')}
        style={styles.prompt}
      >
        {!hasLargeText && <Avatar userId={user.id} size={40} />}
        <Text variant="button" color="onDeep" style={styles.promptText}>
          {t('prompt')}
        </Text>
        <IconBadge icon="pencil" isFilled />
      </Card>
      {selectedScope === 'city' && !user.homeArea && (
        <Notice
          icon="home-outline"
          message={t('noHomeArea.message')}
          action={{ label: t('noHomeArea.action'), onPress: () => navigation.navigate('HomeArea') }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, paddingLeft: spacing.md },
  promptText: { flex: 1 },
}));
