import { majorFirst } from "@tih/rules";
import { Fragment } from "react";
import { Card, Divider } from "../ui/Card.js";
import { DefectLine } from "./DefectLine.js";

/** A card of defects, or nothing if there are none. `below` renders something under each. */
export function DefectList({ title, defects, below, ...line }) {
  if (defects.length === 0) return null;
  return (
    <Card title={title}>
      {[...defects].sort(majorFirst).map((defect, index) => (
        <Fragment key={defect.id}>
          {index > 0 && <Divider />}
          <DefectLine defect={defect} {...line}>
            {below?.(defect)}
          </DefectLine>
        </Fragment>
      ))}
    </Card>
  );
}
