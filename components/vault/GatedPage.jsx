import Page from "../common/Page.jsx";
import TitleBar from "../common/TitleBar.jsx";
import VaultGate from "./VaultGate.jsx";
import VaultIntro from "./VaultIntro.jsx";

/** A sub-screen that needs the vault open. */
export default function GatedPage({ title, children }) {
  const header = <TitleBar title={title} />;
  return (
    <VaultGate header={header} whenUnset={<VaultIntro header={header} />}>
      <Page scrolls header={header}>
        {children}
      </Page>
    </VaultGate>
  );
}
