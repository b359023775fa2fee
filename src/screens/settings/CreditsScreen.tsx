import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/art';
import { ListGroup, ListRow, Screen, Text } from '@/components/base';
import { createStyles } from '@/styles';

const CREDITS = [
  { name: 'recognition', icon: 'leaf' },
  { name: 'photos', icon: 'image-multiple-outline' },
  { name: 'places', icon: 'city-variant-outline' },
  { name: 'map', icon: 'map-outline' },
  { name: 'fonts', icon: 'format-font' },
  { name: 'icons', icon: 'shape-outline' },
  { name: 'art', icon: 'palette-outline' },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  return (
    <Screen title={t('credits.title')}>
      <View style={styles.intro}>
        <Logo size={64} />
        <Text color="muted" align="center">
          {t('credits.thanks')}
        </Text>
      </View>
      <ListGroup>
        {CREDITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`credits.${name}.title`)}
            subtitle={t(`credits.${name}.text`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.sm },
}));
