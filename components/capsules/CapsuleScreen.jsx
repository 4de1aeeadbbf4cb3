import { useIsFocused, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useConfirm } from "../../contexts/DialogContext.js";
import { useGallery } from "../../contexts/GalleryContext.js";
import { useToast } from "../../contexts/ToastContext.js";
import useAction from "../../contexts/useAction.js";
import useGoBack from "../../contexts/useGoBack.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import GlyphButton from "../common/GlyphButton.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import Reveal from "./reveal/Reveal.jsx";
import SealedCapsule from "./SealedCapsule.jsx";
import useCapsule from "./useCapsule.js";

/** A capsule that falls due on a screen left open waits until somebody is there to see it. */
function Capsule({ capsule }) {
  const { t } = useTranslation("capsules");
  const isFocused = useIsFocused();
  const isWatched = useSignal(useGallery().presence.isActive) && isFocused;
  const [wasRevealed, setWasRevealed] = useState(capsule.state === "opened");
  const isRevealed = capsule.state !== "sealed" && (wasRevealed || isWatched);
  if (isRevealed !== wasRevealed) setWasRevealed(isRevealed);

  if (!isRevealed) return <SealedCapsule capsule={capsule} title={t("stillSealed")} />;
  return (
    <PhotoAccessGate>
      <Reveal capsule={capsule} />
    </PhotoAccessGate>
  );
}

function NoCapsule() {
  const { t } = useTranslation("capsules");
  const router = useRouter();
  return (
    <EmptyState
      mood="searching"
      title={t("missing.title")}
      message={t("missing.message")}
      action={{ label: t("missing.action"), onPress: () => router.dismissTo("/capsules") }}
    />
  );
}

export default function CapsuleScreen({ id }) {
  const { t } = useTranslation("capsules");
  const { capsules, library } = useCollection();
  const confirm = useConfirm();
  const toast = useToast();
  const goBack = useGoBack();
  const capsule = useCapsule(id);
  const isLoaded = useSignal(library.isLoaded);
  const [isLeaving, setIsLeaving] = useState(false);

  const [remove] = useAction(async () => {
    const question = { title: t("remove.title"), message: t("remove.message") };
    if (!(await confirm({ ...question, confirmLabel: t("common:delete") }))) return;
    setIsLeaving(true);
    await capsules.remove(id);
    toast(t("remove.done"));
    goBack();
  });

  function drawBody() {
    if (!isLoaded) return <Loading />;
    return capsule ? <Capsule capsule={capsule} /> : !isLeaving && <NoCapsule />;
  }

  const removal = capsule && (
    <GlyphButton icon="trash-can-outline" label={t("remove.action")} onPress={remove} />
  );
  return <Page header={<TitleBar title={t("capsule")} action={removal} />}>{drawBody()}</Page>;
}
