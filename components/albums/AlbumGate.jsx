import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCollection } from "../../contexts/CollectionContext.js";
import useLive from "../../contexts/useLive.js";
import useSignal from "../../contexts/useSignal.js";
import EmptyState from "../common/EmptyState.jsx";
import Loading from "../common/Loading.jsx";
import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";

/** Draws `<Screen album>` for the album that the route names, or says why it cannot. */
export default function AlbumGate({ Screen }) {
  const { t } = useTranslation("albums");
  const router = useRouter();
  const { albums, library } = useCollection();
  const id = Number(useLocalSearchParams().albumId);
  const isLoaded = useSignal(library.isLoaded);
  const hasAccess = useSignal(library.hasAccess);
  const album = useLive(() => albums.get(id), [albums, id]);

  if (album && hasAccess) return <Screen key={id} album={album} />;

  return (
    <Page header={<TitleBar title={album?.name ?? t("title")} />}>
      <PhotoAccessGate>
        {isLoaded ? (
          <EmptyState
            mood="searching"
            title={t("gone.title")}
            action={{ label: t("gone.action"), onPress: () => router.dismissTo("/albums") }}
          />
        ) : (
          <Loading />
        )}
      </PhotoAccessGate>
    </Page>
  );
}
