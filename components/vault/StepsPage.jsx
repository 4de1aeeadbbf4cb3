import Page from "../common/Page.jsx";
import Steps from "../common/Steps.jsx";
import TitleBar from "../common/TitleBar.jsx";

export default function StepsPage({ title, labels, current, onBack, children }) {
  const header = (
    <>
      <TitleBar title={title} onBack={onBack} />
      <Steps labels={labels} current={current} />
    </>
  );
  return (
    <Page scrolls header={header}>
      {children}
    </Page>
  );
}
