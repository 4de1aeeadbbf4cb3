import { useNavigation } from "expo-router";
import { useEffect, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useCollection } from "../../contexts/CollectionContext.js";
import useAndroidBack from "../../contexts/useAndroidBack.js";
import useCursor from "../../contexts/useCursor.js";
import useFormat from "../../contexts/useFormat.js";
import useLive from "../../contexts/useLive.js";
import Lightbox from "../viewer/Lightbox.jsx";
import PhotoFacts from "../viewer/PhotoFacts.jsx";
import VaultPicture from "./VaultPicture.jsx";

/** Lies over the grid. It is no route, so neither Back nor a link can lead to a vault photo. */
export default function VaultViewer({ items, firstItem, actions, onClose }) {
  const { vault } = useCollection();
  const navigation = useNavigation();
  const format = useFormat();
  const cursor = useCursor(items, firstItem);
  const item = cursor.id;
  const details = useLive(() => item && vault.thumbnail(item)?.details, [vault, item]);
  const close = () => onClose(item);
  useAndroidBack(true, close);

  // A screen reader turns pages without a touch.
  useEffect(() => vault.lock.noteTouch(), [vault, item]);

  useLayoutEffect(() => {
    navigation.setOptions({ hidesTabBar: true });
    return () => navigation.setOptions({ hidesTabBar: false });
  }, [navigation]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Lightbox
        cursor={cursor}
        Picture={VaultPicture}
        title={details && format.date(details.takenAt)}
        subtitle={details && `${format.time(details.takenAt)} · ${format.bytes(details.size)}`}
        details={details && <PhotoFacts photo={details} bytes={details.size} />}
        actions={actions}
        onClose={close}
      />
    </View>
  );
}
