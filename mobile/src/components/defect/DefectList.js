import { defectSection } from "@tih/rules";
import { Fragment } from "react";
import { useTimezone } from "../../hooks/useSession.js";
import { Card, Divider } from "../ui/Card.js";
import { DefectContent } from "./DefectLine.js";

/** Lays out a `defectSection`. `below` renders something under each defect. */
export const DefectSection = ({ section, below, large, localOnly }) => (
  <Card title={section.title}>
    {section.defects.map((content, index) => (
      <Fragment key={content.defect.id}>
        {index > 0 && <Divider />}
        <DefectContent content={content} large={large} localOnly={localOnly}>
          {below?.(content.defect)}
        </DefectContent>
      </Fragment>
    ))}
  </Card>
);

/** A card of defects, or nothing if there are none. `timed` adds when each was found. */
export function DefectList({ title, defects, timed, ...layout }) {
  const section = defectSection(title, defects, { timezone: useTimezone(), timed });
  return section ? <DefectSection section={section} {...layout} /> : null;
}
