import { useMachine } from "@xstate/react";
import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useCollection } from "../../../contexts/CollectionContext.js";
import { useGallery } from "../../../contexts/GalleryContext.js";
import useOpenViewer from "../../../contexts/useOpenViewer.js";
import deckMachine, { cardsOf, lastSwipeOf } from "../../../gallery/cleanup/deckMachine.js";
import CardStack from "./CardStack.jsx";
import DeckButtons from "./DeckButtons.jsx";
import DeckProgress from "./DeckProgress.jsx";
import SIDES from "./sides.js";
import Summary from "./Summary.jsx";
import useThrows from "./useThrows.js";

export default function Deck({ pile }) {
  const { services, presence, report } = useGallery();
  const { library, cleanup } = useCollection();
  const { haptics } = services;
  const openViewer = useOpenViewer();
  const [state, send] = useMachine(deckMachine, {
    input: { pile, review: cleanup.review, report }
  });
  const { context } = state;
  const { hand, heard, swipes, unsaved } = context;
  const ids = useMemo(() => cardsOf(context), [context]);
  const isFinished = state.matches("finished");

  const handlers = useMemo(
    () => ({
      onThrow(id, side) {
        send({ type: "SWIPE", id, verdict: SIDES[side].verdict });
        presence.noteGesture();
        haptics.impact();
      },
      onDecisive: () => void haptics.select(),
      onOpen: (id) => openViewer({ id, list: () => [id], readOnly: true })
    }),
    [send, presence, haptics, openViewer]
  );
  const { table, gesture, throwTop, openTop } = useThrows(ids, heard, handlers);

  // The count in the background gives way to swipes, so it would never reach these.
  useEffect(() => {
    const unmeasured = hand.filter((id) => library.sizes.get(id) === undefined);
    if (unmeasured.length) library.sizes.measure(unmeasured).catch(report);
  }, [hand, library, report]);

  useEffect(() => {
    if (isFinished && heard > 0) haptics.success();
  }, [isFinished, heard, haptics]);

  return (
    <View style={styles.deck}>
      <DeckProgress pile={pile} />
      <View style={styles.table}>
        {isFinished && <Summary pile={pile} />}
        <CardStack moves={[...swipes, ...unsaved]} {...{ ids, table, gesture }} />
      </View>
      <DeckButtons
        {...{ pile, isFinished }}
        onThrow={throwTop}
        onOpen={openTop}
        onUndo={lastSwipeOf(context) && (() => send({ type: "UNDO" }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, overflow: "hidden" },
  table: { flex: 1 }
});
