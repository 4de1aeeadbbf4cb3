import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { NO_ANCHOR, space } from "../../constants/layout.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import EmptyList from "../common/EmptyList.jsx";
import ResultCard from "./ResultCard.jsx";

// The list lays out all that it is given at every key, so it is given more only as it scrolls.
const FIRST_HELPING = 24;

export default function SearchResults({ list, query, selection, header, empty, onOpen }) {
  const { presence } = useGallery();
  const scroller = useRef(null);
  useScrollToTop(scroller);
  const [reach, setReach] = useState(null);
  const shownCount = reach?.query === query ? reach.count : FIRST_HELPING;
  const shown = useMemo(() => list.slice(0, shownCount), [list, shownCount]);

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  useEffect(() => {
    if (reach?.index >= 0)
      scroller.current?.scrollToIndex({ index: reach.index, viewPosition: 0.5 });
  }, [reach]);

  function open(id) {
    onOpen(id, (lastSeen) => {
      const index = list.indexOf(lastSeen);
      const count = Math.max(shownCount, index + FIRST_HELPING);
      if (lastSeen !== id) setReach({ query, count, index });
    });
  }

  if (list.length === 0) {
    return <EmptyList header={header}>{empty}</EmptyList>;
  }

  return (
    <FlashList
      ref={scroller}
      data={shown}
      keyExtractor={String}
      renderItem={({ item }) => (
        <ResultCard id={item} query={query} selection={selection} onOpen={open} />
      )}
      ListHeaderComponent={header}
      onEndReached={() => shownCount < list.length && setReach({ query, count: 2 * shownCount })}
      onEndReachedThreshold={1}
      onScroll={presence.noteGesture}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.m }
});
