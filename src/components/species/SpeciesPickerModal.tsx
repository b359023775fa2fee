import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Species } from '@/api/species';
import {
  EmptyState,
  Field,
  FullScreenModal,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Text,
} from '@/components/base';
import { useLanguage } from '@/hooks';
import { useSpeciesQuery } from '@/hooks/species/useSpeciesCatalogue';
import { searchSpecies } from '@/species/searchSpecies';
import { createStyles, useHasLargeText } from '@/styles';

import { LeafTile } from './LeafTile';

interface SpeciesPickerModalProps {
  isVisible: boolean;
  title?: string;
  /** Shown above the list until the user types. */
  header?: ReactElement;
  /** Neither selection closes the modal. */
  onSelect: (species: Species) => void;
  /** Offers the typed text as the name of a species that the catalogue lacks. */
  onSelectFreeText?: (name: string) => void;
  onClose: () => void;
}

export function SpeciesPickerModal({ isVisible, ...pickerProps }: SpeciesPickerModalProps) {
  return (
    <FullScreenModal isVisible={isVisible} onClose={pickerProps.onClose}>
      <SpeciesPicker {...pickerProps} />
    </FullScreenModal>
  );
}

function SpeciesPicker({
  title,
  header,
  onSelect,
  onSelectFreeText,
  onClose,
}: Omit<SpeciesPickerModalProps, 'isVisible'>) {
  const { t } = useTranslation('species');
  const styles = useStyles();
  const language = useLanguage();
  const speciesQuery = useSpeciesQuery();
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();

  return (
    <Screen
      title={title ?? t('picker.title')}
      leading="close"
      onLeadingPress={onClose}
      isScrollable={false}
      hasPadding={false}
    >
      <View style={styles.search}>
        <Field
          label={t('picker.searchLabel')}
          isLabelHidden
          icon="magnify"
          placeholder={t('picker.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlashList
        // A new search starts at the top of its results.
        key={typedName}
        data={searchSpecies(speciesQuery.data ?? [], typedName, language)}
        keyExtractor={(species) => species.taxonId}
        renderItem={({ item }) => <SpeciesRow species={item} onPress={() => onSelect(item)} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          header && !typedName ? <View style={styles.section}>{header}</View> : null
        }
        ListEmptyComponent={
          <QueryState query={speciesQuery} isCompact>
            {() => (
              <EmptyState
                isCompact
                illustration="search"
                title={t('picker.noMatchTitle')}
                message={t('picker.noMatchMessage')}
              />
            )}
          </QueryState>
        }
        ListFooterComponent={
          onSelectFreeText && typedName ? (
            <View style={styles.section}>
              <ListGroup>
                <ListRow
                  icon="pencil-plus-outline"
                  title={t('picker.useTypedName', { name: typedName })}
                  subtitle={t('picker.useTypedNameHint')}
                  onPress={() => onSelectFreeText(typedName)}
                />
              </ListGroup>
            </View>
          ) : null
        }
      />
    </Screen>
  );
}

function SpeciesRow({ species, onPress }: { species: Species; onPress: () => void }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const name = species.names[useLanguage()];
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${name}, ${species.scientificName}`}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!hasLargeText && <LeafTile species={species} size={48} />}
      <View style={styles.texts}>
        <Text variant="button">{name}</Text>
        <Text variant="caption" isItalic>
          {species.scientificName}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  section: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.inset },
  texts: { flex: 1 },
}));
