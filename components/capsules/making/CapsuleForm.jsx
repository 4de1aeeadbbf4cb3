import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_CAPSULE_PHOTOS } from "../../../constants/limits.js";
import { useCollection } from "../../../contexts/CollectionContext.js";
import useAction from "../../../contexts/useAction.js";
import useAndroidBack from "../../../contexts/useAndroidBack.js";
import { isNoteTooLong } from "../../../gallery/capsules/limits.js";
import Button from "../../common/Button.jsx";
import Footer from "../../common/Footer.jsx";
import Page from "../../common/Page.jsx";
import Steps from "../../common/Steps.jsx";
import TitleBar from "../../common/TitleBar.jsx";
import PhotoPicker from "../../photo/PhotoPicker.jsx";
import DelayStep from "./DelayStep.jsx";
import NoteStep from "./NoteStep.jsx";
import useAskBeforeDiscarding from "./useAskBeforeDiscarding.js";

const STEPS = ["photos", "note", "delay"];

/** The three steps. Photos that came with a selection need no picking, so it begins at the note. */
export default function CapsuleForm({ givenIds, onSealed }) {
  const { t } = useTranslation("capsules");
  const { capsules, library } = useCollection();
  const [photoIds, setPhotoIds] = useState(() => [...new Set(givenIds)].filter(library.isVisible));
  const [note, setNote] = useState("");
  // None at first, or a double tap on Next would seal it.
  const [delay, setDelay] = useState(null);
  const [place, setPlace] = useState(photoIds.length ? 1 : 0);
  const step = STEPS[place];

  const [seal, isSealing] = useAction(async () => {
    const id = await capsules.seal({ photoIds, note, delay });
    onSealed({ capsule: capsules.get(id), photoIds });
  });
  const stepOn = () => setPlace(place + 1);
  const stepBack = () => isSealing || setPlace(place - 1);

  useAndroidBack(place > 0, stepBack);
  useAskBeforeDiscarding(photoIds.length > 0 || note.trim() !== "");

  const header = (
    <>
      <TitleBar title={t("new")} onBack={place > 0 ? stepBack : undefined} />
      <Steps labels={STEPS.map((name) => t(`steps.${name}`))} current={place} />
    </>
  );

  if (step === "photos") {
    return (
      <Page header={header}>
        <PhotoPicker
          limit={MAX_CAPSULE_PHOTOS}
          initialIds={photoIds}
          confirmLabel={t("common:next")}
          onChange={setPhotoIds}
          onConfirm={stepOn}
        />
      </Page>
    );
  }

  const footer = (
    <Footer>
      {step === "note" ? (
        <Button label={t("common:next")} disabled={isNoteTooLong(note)} onPress={stepOn} />
      ) : (
        <Button
          icon="lock-outline"
          label={t("seal")}
          busy={isSealing}
          disabled={!delay}
          onPress={seal}
        />
      )}
    </Footer>
  );

  return (
    <Page key={step} scrolls header={header} footer={footer}>
      {step === "note" ? (
        <NoteStep note={note} photoIds={photoIds} onChange={setNote} />
      ) : (
        <DelayStep delay={delay} onChange={setDelay} />
      )}
    </Page>
  );
}
