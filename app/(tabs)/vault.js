import HeaderBand from "../../components/common/HeaderBand.jsx";
import Page from "../../components/common/Page.jsx";

export default function VaultTab() {
  return <Page header={<HeaderBand />}></Page>;
}
