import { useNavigation } from "@react-navigation/native";
import { useInspectionList } from "../../hooks/admin/useFleetInspections.js";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Stack } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { FleetInspectionRow, inspectionColumns } from "./InspectionRows.js";
import { LoadState } from "./LoadState.js";
import { Table } from "./Table.js";

const SHOWN = 5;

/** The latest inspections of `whose`, a filter of the list that has them all under this `name`. */
export function LatestReports({ whose, name }) {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const atDesk = useHasSidebar();
  const { query, items } = useInspectionList({ ...whose, limit: SHOWN });
  const open = ({ id }) => navigation.navigate("Inspection", { id });
  return (
    <Card title="Latest reports">
      <LoadState query={query} />
      {items?.length === 0 && <Text variant="detail">No inspections yet</Text>}
      {items?.length > 0 && (
        <>
          {atDesk ? (
            <Table
              label="Latest reports"
              columns={inspectionColumns(timezone)}
              items={items}
              onOpen={open}
            />
          ) : (
            <Stack gap={0} style={{ marginHorizontal: -14 }}>
              {items.map((inspection) => (
                <FleetInspectionRow
                  key={inspection.id}
                  inspection={inspection}
                  onPress={() => open(inspection)}
                />
              ))}
            </Stack>
          )}
          <Button
            label="See inspections"
            look="plain"
            onPress={() => navigation.navigate("Inspections", { ...whose, name })}
          />
        </>
      )}
    </Card>
  );
}
