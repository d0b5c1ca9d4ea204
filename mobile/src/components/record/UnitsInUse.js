import { Fragment } from "react";
import { OpenDefectLines } from "../defect/OpenDefectLines.js";
import { Card, Divider } from "../ui/Card.js";
import { Row, Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";

/** The `units` of a `reportModel`, for an officer to take in at once. */
export const UnitsInUse = ({ units }) => (
  <Card title="Units in use">
    {units.map(({ unit, name, plate, validity, signers, defects, noDefects }, index) => (
      <Fragment key={unit.id}>
        {index > 0 && <Divider />}
        <Stack gap={4}>
          <Row wrap spread style={{ rowGap: 0 }}>
            <Text variant="title">{name}</Text>
            <Text variant="large">{plate}</Text>
          </Row>
          <Text variant="large" tone={validity.tone}>
            {validity.text}
          </Text>
          {signers && <Text variant="detail">{signers}</Text>}
          {noDefects && <Text variant="strong">{noDefects}</Text>}
          <OpenDefectLines large defects={defects} />
        </Stack>
      </Fragment>
    ))}
  </Card>
);
