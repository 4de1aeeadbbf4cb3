import { useState } from "react";
import { useTranslation } from "react-i18next";
import useOpenViewer from "../../contexts/useOpenViewer.js";
import useSelection from "../../contexts/useSelection.js";
import GlyphButton from "../common/GlyphButton.jsx";
import HeaderBand from "../common/HeaderBand.jsx";
import Page from "../common/Page.jsx";
import PhotoAccessGate from "../onboarding/PhotoAccessGate.jsx";
import PhotoGrid from "../photo/PhotoGrid.jsx";
import SelectButton from "../photo/SelectButton.jsx";
import SelectionFooter from "../photo/SelectionFooter.jsx";
import usePhotoActions from "../photo/usePhotoActions.js";
import CategoryChips from "./CategoryChips.jsx";
import NoScreenshots from "./NoScreenshots.jsx";
import QueryBox from "./QueryBox.jsx";
import ReadingNotice from "./ReadingNotice.jsx";
import RetryNotice from "./RetryNotice.jsx";
import SearchResults from "./SearchResults.jsx";
import SortingNotice from "./SortingNotice.jsx";
import SortingQuestion from "./SortingQuestion.jsx";
import useScreenshotList from "./useScreenshotList.js";

export default function ScreenshotsScreen() {
  const { t } = useTranslation("screenshots");
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState(null);
  const { list, readList, counts, isStillSearching } = useScreenshotList(query, category);
  const selection = useSelection(list);
  const actions = usePhotoActions();
  const openViewer = useOpenViewer();

  const selectButton = list.length > 0 && <SelectButton Face={GlyphButton} selection={selection} />;
  const band = (
    <HeaderBand action={selectButton}>
      <QueryBox label={t("search")} onQuery={setQuery} />
    </HeaderBand>
  );
  const notices = (
    <>
      <SortingNotice />
      <SortingQuestion />
      <ReadingNotice />
      <RetryNotice category={category} />
    </>
  );
  const listProps = {
    list,
    selection,
    empty: <NoScreenshots query={query} category={category} isStillSearching={isStillSearching} />,
    onOpen: (id, reveal) => openViewer({ id, list: readList, onClose: reveal })
  };

  return (
    <Page
      avoidsKeyboard
      header={band}
      footer={<SelectionFooter selection={selection} actions={actions} />}
    >
      <PhotoAccessGate showsLimited>
        <CategoryChips counts={counts} query={query} selected={category} onSelect={setCategory} />
        {query ? (
          <SearchResults key={category} query={query} header={<ReadingNotice />} {...listProps} />
        ) : (
          <PhotoGrid key={category} header={notices} {...listProps} />
        )}
      </PhotoAccessGate>
    </Page>
  );
}
