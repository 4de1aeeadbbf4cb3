import { useNavigation, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import { useChoose, useConfirm } from "../../contexts/DialogContext.js";
import { useServices } from "../../contexts/GalleryContext.js";

/** What the owner is asked before photos move to the vault. */
export default function useMoveQuestions() {
  const { t } = useTranslation("vault");
  const { photos } = useServices();
  const { lock, notes } = useCollection().vault;
  const router = useRouter();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const choose = useChoose();

  const ask = (title, message, confirmLabel = t("move.confirm")) =>
    confirm({ title, message, confirmLabel });

  const visitSetUp = () =>
    new Promise((resolve) => {
      const stop = navigation.addListener("focus", () => {
        stop();
        resolve(lock.isSet());
      });
      router.navigate("/vault/set-up");
    });

  return {
    async mayMove(count) {
      await lock.refresh();
      if (lock.phase.value === "unset" && !(await visitSetUp())) return false;
      if (!notes.value.hasMoved && !(await ask(t("move.warningTitle"), t("move.warning")))) {
        return false;
      }
      return (
        photos.confirmsRemoval || ask(t("move.question", { count }), t("move.deletesOriginals"))
      );
    },

    async mayDropMotion({ count, total }) {
      const [title, detail] = [t("move.liveTitle"), t("move.live", { count })];
      if (count === total) return (await ask(title, detail, t("move.dropMotion"))) || null;
      const options = [
        { value: true, icon: "motion-pause-outline", label: t("move.dropMotion"), detail },
        { value: false, icon: "image-multiple-outline", label: t("move.leaveLive") }
      ];
      return choose({ title, options });
    }
  };
}
