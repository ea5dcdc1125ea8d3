import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING, TAB_CONTENT_BOTTOM_PADDING } from '@/constants/layout';

import { DeleteItemDialog } from './DeleteItemDialog';
import { DraftRow } from './DraftRow';
import type { MyWalksItem, MyWalksSection } from './listItems';
import { SessionRow } from './SessionRow';
import { SWIPE_DISTANCE, SwipeDeleteAction } from './SwipeDeleteAction';
import { WalkRow } from './WalkRow';

/** The library's default of 2 turns the sideways wobble of a tap or scroll into a swipe. */
const SWIPE_START_THRESHOLD = 10;

interface MyWalksListProps {
  sections: MyWalksSection[];
  /** The storage that the downloaded walks use. */
  storageText: string;
  isEditing: boolean;
  header: ReactElement;
  footer: ReactElement | null;
}

export function MyWalksList({
  sections,
  storageText,
  isEditing,
  header,
  footer,
}: MyWalksListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<SwipeListView<MyWalksItem>>(null);
  const [itemToDelete, setItemToDelete] = useState<MyWalksItem | null>(null);
  const [swipedRowKey, setSwipedRowKey] = useState<string | null>(null);

  function closeRows(): void {
    listRef.current?.closeAllOpenRows();
  }

  function confirmDeletion(item: MyWalksItem): void {
    closeRows();
    setItemToDelete(item);
  }

  function renderRow(item: MyWalksItem): ReactElement {
    const editingProps = { isEditing, onDelete: () => confirmDeletion(item) };
    switch (item.kind) {
      case 'walk':
        return <WalkRow walk={item.walk} {...editingProps} />;
      case 'session':
        return <SessionRow session={item.session} {...editingProps} />;
      case 'draft':
        return <DraftRow draft={item.draft} {...editingProps} />;
    }
  }

  /** A tap on a swiped row closes it instead of opening its screen. */
  function renderSwipeableRow(item: MyWalksItem): ReactElement {
    return (
      <View>
        {renderRow(item)}
        {item.key === swipedRowKey && (
          <Pressable accessible={false} onPress={closeRows} style={StyleSheet.absoluteFill} />
        )}
      </View>
    );
  }

  function renderHeading(key: MyWalksSection['key']): ReactElement {
    return (
      <View style={styles.heading}>
        <SectionHeading
          title={t(`myWalks.sections.${key}`)}
          detail={key === 'walks' ? storageText : undefined}
        />
      </View>
    );
  }

  return (
    <>
      <SwipeListView<MyWalksItem>
        ref={listRef}
        useSectionList
        sections={sections}
        extraData={[isEditing, swipedRowKey]}
        renderItem={({ item }) => renderSwipeableRow(item)}
        renderHiddenItem={({ item }) => <SwipeDeleteAction onPress={() => confirmDeletion(item)} />}
        renderSectionHeader={({ section }) => renderHeading(section.key as MyWalksSection['key'])}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        stickySectionHeadersEnabled={false}
        rightOpenValue={-SWIPE_DISTANCE}
        directionalDistanceChangeThreshold={SWIPE_START_THRESHOLD}
        swipeGestureBegan={setSwipedRowKey}
        onRowDidClose={(closedKey) => setSwipedRowKey((key) => (key === closedKey ? null : key))}
        disableRightSwipe
        closeOnRowPress={false}
        closeOnRowBeginSwipe
        recalculateHiddenLayout
        contentContainerStyle={styles.content}
      />
      {itemToDelete && (
        <DeleteItemDialog item={itemToDelete} onClose={() => setItemToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: TAB_CONTENT_BOTTOM_PADDING },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { flexGrow: 1 },
});
