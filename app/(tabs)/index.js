import HeaderBand from "../../components/common/HeaderBand.jsx";
import Page from "../../components/common/Page.jsx";
import PhotoAccessGate from "../../components/onboarding/PhotoAccessGate.jsx";

export default function LibraryTab() {
  return (
    <Page header={<HeaderBand />}>
      <PhotoAccessGate showsLimited />
    </Page>
  );
}
