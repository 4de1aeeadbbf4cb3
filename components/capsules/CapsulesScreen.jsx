import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import HeaderBand from "../common/HeaderBand.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import BandButton from "../photo/BandButton.jsx";
import Shelves, { rowsOf } from "./shelves/Shelves.jsx";

export default function CapsulesScreen() {
  const { t } = useTranslation("capsules");
  const router = useRouter();
  const { capsules, library } = useCollection();
  const isLoaded = useSignal(library.isLoaded);
  const rows = useLive(() => rowsOf(capsules), [capsules]);
  const making = { icon: "plus", label: t("new"), onPress: () => router.navigate("/capsule/new") };

  return (
    <Page header={<HeaderBand>{rows.length > 0 && <BandButton {...making} />}</HeaderBand>}>
      <PhotoAccessGate showsLimited>
        {!isLoaded && <Loading />}
        {isLoaded && rows.length > 0 && (
          <Shelves rows={rows} onOpen={(id) => router.navigate(`/capsule/${id}`)} />
        )}
        {isLoaded && rows.length === 0 && (
          <EmptyState
            mood="open"
            title={t("empty.title")}
            message={t("empty.message")}
            action={making}
          />
        )}
      </PhotoAccessGate>
    </Page>
  );
}
