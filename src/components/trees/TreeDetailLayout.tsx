import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene, TreePortrait } from '@/components/art';
import { IconButton, LightStatusBar, RemotePhoto, Text } from '@/components/base';
import { useSpeciesCatalogue } from '@/hooks/species/useSpeciesCatalogue';
import type { TreeView } from '@/hooks/trees/useTreeView';
import { createStyles, MIN_TARGET_SIZE, spacing, useTheme } from '@/styles';

const HERO_HEIGHT_FRACTION = 0.4;
const HEADER_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;

interface TreeDetailLayoutProps {
  tree: TreeView;
  name: string;
  onMenuPress: () => void;
  children: ReactNode;
}

/** A hero picture under a floating header, which turns solid once the content reaches it. */
export function TreeDetailLayout({ tree, name, onMenuPress, children }: TreeDetailLayoutProps) {
  const { t } = useTranslation(['trees', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_FRACTION) + spacing.lg;
  const crownForm = useSpeciesCatalogue().getSpecies(tree.speciesTaxonId)?.crownForm ?? null;
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const solidHeaderOffset = heroHeight - spacing.lg - HEADER_HEIGHT - insets.top;
  const { isDark } = useTheme();
  // Only the portrait's pale sky under the light theme's dark status bar is legible without one.
  const hasScrim = !isHeaderSolid && (isDark || Boolean(tree.photoUri ?? tree.photoKey));
  const buttonVariant = isHeaderSolid ? 'outline' : 'floating';

  return (
    <View style={styles.screen}>
      {hasScrim && <LightStatusBar />}
      <View
        style={[
          styles.header,
          isHeaderSolid && styles.solidHeader,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        {hasScrim && <View style={styles.statusBarScrim} />}
        <IconButton
          icon="arrow-left"
          variant={buttonVariant}
          accessibilityLabel={t('common:back')}
          onPress={navigation.goBack}
        />
        {isHeaderSolid && (
          <Text aria-hidden variant="section" numberOfLines={1} style={styles.headerTitle}>
            {name}
          </Text>
        )}
        <IconButton
          icon="dots-horizontal"
          variant={buttonVariant}
          accessibilityLabel={t('menu.label')}
          onPress={onMenuPress}
        />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderSolid(nativeEvent.contentOffset.y > solidHeaderOffset)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
      >
        <RemotePhoto
          uri={tree.photoUri}
          photoKey={tree.photoKey}
          accessibilityLabel={t('photoLabel', { name })}
          style={{ height: heroHeight }}
          fallback={
            <Scene name="treeDetail" style={StyleSheet.absoluteFill}>
              <TreePortrait
                crownForm={crownForm}
                accessibilityLabel={t('portraitLabel', { name })}
                style={[styles.portrait, { marginTop: insets.top + spacing.md }]}
              />
            </Scene>
          }
        />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  solidHeader: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    marginTop: -1,
    boxShadow: `0 0 48px 40px ${colors.scrim}`,
  },
  headerTitle: { flex: 1 },
  portrait: { flex: 1, marginHorizontal: spacing.xl, marginBottom: 40 },
  content: {
    gap: spacing.md,
    marginTop: -radii.hero,
    padding: spacing.md,
    paddingTop: 20,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
}));
