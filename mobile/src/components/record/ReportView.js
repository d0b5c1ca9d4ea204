import { Fragment, useState } from "react";
import { DefectSection } from "../defect/DefectList.js";
import { Button } from "../ui/Button.js";
import { Card, LabelValue } from "../ui/Card.js";
import { Notice } from "../ui/Notice.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { SignatureImage } from "./SignatureImage.js";

const Fields = ({ section: { title, fields }, large }) => (
  <Card title={title}>
    {fields.map(([label, value], index) => (
      <LabelValue key={index} large={large} label={label} value={value} />
    ))}
  </Card>
);

const Finding = ({ section: { tone, text, detail }, large }) => (
  <Notice tone={tone} loud={large && tone === "good"} title={text} text={detail} />
);

const Signature = ({ section: { title, statement, signature, name, caption }, large }) => (
  <Card title={title}>
    <Text variant={large ? "large" : "body"}>{statement}</Text>
    <SignatureImage signature={signature} name={name} />
    <Text variant={large ? "large" : "strong"}>{caption}</Text>
  </Card>
);

function Items({ section: { title, items }, foldItems }) {
  const [folded, setFolded] = useState(foldItems);
  if (folded) {
    return (
      <Button label="Show the items inspected" look="outline" onPress={() => setFolded(false)} />
    );
  }
  return (
    <Card title={title}>
      {items.map((item) => (
        <Row key={item.code}>
          <Fill>
            <Text>{`${item.code}. ${item.title}`}</Text>
          </Fill>
          <Text variant="strong" tone={item.ok ? undefined : "danger"}>
            {item.answer}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const LAYOUTS = {
  fields: Fields,
  finding: Finding,
  defects: DefectSection,
  signature: Signature,
  items: Items,
};

function Section(props) {
  const Layout = LAYOUTS[props.section.kind];
  return <Layout {...props} />;
}

/**
 * Lays out the reports of a `reportModel`, after the open defects that they do not show. Read-only.
 * `layout` is any of `large`, `localOnly`, `foldItems`, and `below` to render under each defect.
 */
export const ReportView = ({ model: { elsewhere, reports }, ...layout }) => (
  <>
    {elsewhere && <Section section={elsewhere} {...layout} />}
    {reports.map(({ report, title, sections }) => (
      <Fragment key={report.id}>
        <Text variant="heading" style={{ marginTop: 4 }}>
          {title}
        </Text>
        {sections.map((section, index) => (
          <Section key={index} section={section} {...layout} />
        ))}
      </Fragment>
    ))}
  </>
);
