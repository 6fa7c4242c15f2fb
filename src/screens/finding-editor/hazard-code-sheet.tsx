import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { searchHazardCodes } from '../../domain/hazard-codes';
import { maxTextLengths } from '../../domain/limits';
import { sanitizeText } from '../../domain/text';
import { useSettings } from '../../hooks/use-settings';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { spacing } from '../../ui/tokens';

interface HazardCodeSheetProps {
  selectedCode: string;
  recentCodes: readonly string[];
  /** Receives an empty string if the code is removed, and undefined when dismissed. */
  onClose: (code?: string) => void;
}

export function HazardCodeSheet(props: HazardCodeSheetProps): ReactElement {
  const { selectedCode, recentCodes, onClose } = props;
  const { suggestsOshaCodes } = useSettings().settings;
  const [searchText, setSearchText] = useState('');
  const sections = searchHazardCodes(searchText, recentCodes, suggestsOshaCodes);
  const typedCode = sanitizeText(searchText);
  const isListed = sections.some(({ codes }) => codes.some(({ code }) => code === typedCode));
  const isTooLong = typedCode.length > maxTextLengths.hazardCode;

  return (
    <Sheet title="Hazard code" layout="fixed" onClose={() => onClose()}>
      <View style={styles.search}>
        <SearchField
          label="Search or type a code"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {typedCode === '' && selectedCode !== '' && (
          <Group>
            <ListRow
              icon="x"
              title={`Remove ${selectedCode}`}
              hasChevron={false}
              onPress={() => onClose('')}
            />
          </Group>
        )}
        {sections.map(({ heading, codes }) => (
          <Stack key={heading}>
            <SectionHeader title={heading} />
            <Group>
              {codes.map(({ code, title }) => (
                <ListRow
                  key={code}
                  role="radio"
                  title={code}
                  titleVariant="heading"
                  subtitle={title}
                  isChecked={code === selectedCode}
                  trailing={code === selectedCode && <Icon name="check" color="accent" />}
                  onPress={() => onClose(code)}
                />
              ))}
            </Group>
          </Stack>
        ))}
        {typedCode !== '' && !isListed && (
          <Group>
            <ListRow
              icon="plus"
              title={`Use “${typedCode}”`}
              subtitle={
                isTooLong
                  ? `A code has at most ${maxTextLengths.hazardCode} characters.`
                  : 'As your own code'
              }
              isDisabled={isTooLong}
              hasChevron={false}
              onPress={() => onClose(typedCode)}
            />
          </Group>
        )}
        {typedCode === '' && sections.length === 0 && (
          <EmptyState
            icon="tag"
            title="No codes yet"
            text="Type a code above. The ones you use will appear here."
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  results: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
