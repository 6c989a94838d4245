import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import type { CustomerFilter } from '@/database/repositories/customerLists';
import { INDEX_SECTIONS, type IndexSection } from '@/domain/customerSortKey';
import { useSectionStartIndexesQuery } from '@/hooks/useCustomerQueries';

const LETTER_HEIGHT = 24;
const LETTER_WIDTH = 26;

interface SectionIndexBarProps {
  filter: CustomerFilter;
  onJump(section: IndexSection, startIndex: number): void;
}

/** One control that is tapped or dragged, like the index of a contacts app. Screen readers adjust it up and down. */
export function SectionIndexBar({ filter, onJump }: SectionIndexBarProps): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const startIndexes = useSectionStartIndexesQuery(filter).data ?? {};
  const availableSections = INDEX_SECTIONS.filter((section) => section in startIndexes);
  const [currentSection, setCurrentSection] = useState<IndexSection>('あ');

  function selectSection(section: IndexSection | undefined): void {
    if (section === undefined) return;
    setCurrentSection(section);
    playHaptic('selection');
    onJump(section, startIndexes[section] ?? 0);
  }

  /** A letter without customers selects the next section that has some. */
  function findTouchedSection(event: GestureResponderEvent): IndexSection | undefined {
    const letterIndex = Math.floor(event.nativeEvent.locationY / LETTER_HEIGHT);
    return (
      availableSections.find((section) => INDEX_SECTIONS.indexOf(section) >= letterIndex) ??
      availableSections.at(-1)
    );
  }

  // A tap has no target until `startIndexes` loads. The empty view keeps the list's width constant.
  if (availableSections.length === 0) return <View style={styles.bar} />;

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('customers.jumpIndex')}
      aria-valuetext={currentSection}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const offset = nativeEvent.actionName === 'increment' ? 1 : -1;
        selectSection(availableSections[availableSections.indexOf(currentSection) + offset]);
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => selectSection(findTouchedSection(event))}
      onResponderMove={(event) => {
        const section = findTouchedSection(event);
        if (section !== currentSection) selectSection(section);
      }}
      style={styles.bar}
    >
      {INDEX_SECTIONS.map((section) => (
        <AppText
          key={section}
          variant="badge"
          color="primaryText"
          isCentered
          allowFontScaling={false}
          selectable={false}
          style={styles.letter}
        >
          {section}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the list's gutter, so that it is 44 pt wide while the letters take less room.
  bar: {
    width: MIN_TOUCH_SIZE,
    marginLeft: LETTER_WIDTH - MIN_TOUCH_SIZE - SPACING.gutter,
    alignSelf: 'center',
    alignItems: 'flex-end',
    pointerEvents: 'box-only',
  },
  letter: { width: LETTER_WIDTH, height: LETTER_HEIGHT, lineHeight: LETTER_HEIGHT },
});
