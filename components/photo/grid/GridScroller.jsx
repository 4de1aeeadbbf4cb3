import { useScrollToTop } from "expo-router";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useScrollOffset } from "react-native-reanimated";
import { useGallery } from "../../../contexts/GalleryContext.js";
import useSignal from "../../../contexts/useSignal.js";
import Sheet from "../../common/Sheet.jsx";
import GridRows from "./GridRows.jsx";
import MonthJump from "./MonthJump.jsx";
import PinnedHeading from "./PinnedHeading.jsx";
import ScrollHandle from "./ScrollHandle.jsx";
import SweepArea from "./SweepArea.jsx";
import useGridWindow from "./useGridWindow.js";

const SCREENS_FOR_HANDLE = 3;

/** A grid's scroll view, and the ways to move through it. */
export default function GridScroller({ wanted, cellProps, onOpen, hidesRows, children }) {
  const { t } = useTranslation("library");
  const { presence } = useGallery();
  const { gridWindow, scrollRef, moveTo, reveal } = useGridWindow(wanted);
  const layout = useSignal(gridWindow.layout);
  const offset = useScrollOffset(scrollRef);
  const [isHeld, setIsHeld] = useState(false);
  const [jump, setJump] = useState(null);
  const hasHandle = layout.maxOffset > SCREENS_FOR_HANDLE * layout.height;
  useScrollToTop(scrollRef);

  const latestOpen = useRef(onOpen);
  useLayoutEffect(() => void (latestOpen.current = onOpen));
  const shared = useMemo(() => {
    const open = (id) => latestOpen.current?.(id, (lastId) => lastId !== id && reveal(lastId));
    return { ...cellProps, open };
  }, [cellProps, reveal]);

  const { selection } = cellProps;
  const onChooseMonth = useCallback((from) => setJump({ from, isOpen: true }), []);
  const closeJump = () => setJump({ ...jump, isOpen: false });
  const heading = { selection, onChooseMonth };

  function onScroll({ nativeEvent, timeStamp }) {
    presence.noteGesture();
    // While the handle leads, these only echo where it was a moment ago.
    if (!isHeld) gridWindow.noteScroll(nativeEvent.contentOffset.y, timeStamp);
  }

  function jumpTo(month) {
    moveTo(layout.sectionOf(month).top);
    closeJump();
  }

  return (
    <>
      <SweepArea {...{ selection, gridWindow, scrollRef, offset }} height={layout.height}>
        <Animated.ScrollView
          ref={scrollRef}
          testID="grid"
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          showsVerticalScrollIndicator={!hasHandle}
          onScroll={onScroll}
        >
          <View style={{ height: layout.contentHeight, opacity: hidesRows ? 0 : 1 }}>
            {children}
            <GridRows gridWindow={gridWindow} headingProps={heading} shared={shared} />
          </View>
        </Animated.ScrollView>
      </SweepArea>
      <PinnedHeading gridWindow={gridWindow} offset={offset} {...heading} />
      {(hasHandle || isHeld) && (
        <ScrollHandle
          {...{ gridWindow, layout, offset, isHeld }}
          onHold={setIsHeld}
          onMove={moveTo}
        />
      )}
      {jump && (
        <Sheet
          title={t("months.jump")}
          visible={jump.isOpen}
          onClose={closeJump}
          onClosed={() => setJump(null)}
        >
          <MonthJump months={layout.list.months ?? []} current={jump.from} onJump={jumpTo} />
        </Sheet>
      )}
    </>
  );
}
