import { useMutation } from "@tanstack/react-query";
import { appliesTo, defectProblem, findItem, unitName } from "@tih/rules";
import { useState } from "react";
import { DefectFinder } from "../../components/defect/DefectFinder.js";
import { DefectFooter } from "../../components/defect/DefectFooter.js";
import { DefectForm } from "../../components/defect/DefectForm.js";
import { DescriptionList } from "../../components/defect/DescriptionList.js";
import { NoDraft } from "../../components/inspection/NoDraft.js";
import { Sheet } from "../../components/sheet/Sheet.js";
import { Card } from "../../components/ui/Card.js";
import { ClockNotice } from "../../components/sending/ClockNotice.js";
import { ErrorNotice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { InspectionRequired } from "../../components/unit/RigNotices.js";
import {
  useDraft,
  useDraftActions,
  useDraftLifecycle,
  useResumable,
} from "../../hooks/useDraft.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { showSignedRecord } from "../../navigation/showSignedRecord.js";

const SLOT = "road";

export function RoadDefectScreen({ navigation }) {
  useResumable(SLOT);
  const draft = useDraft(SLOT);
  const { submitRoadDefect } = useDraftLifecycle();
  const recording = useMutation({
    mutationFn: async () => showSignedRecord(navigation, await submitRoadDefect(), "reported"),
  });
  if (!draft) return recording.isIdle ? <NoDraft /> : null;
  return <RoadDefect draft={draft} recording={recording} onLeave={() => navigation.goBack()} />;
}

function RoadDefect({ draft, recording, onLeave }) {
  const actions = useDraftActions(SLOT);
  const unit = draft.units.find(({ id }) => id === draft.unitId);
  const items = useChecklistOf(draft).filter((item) => appliesTo(item, [unit]));
  const [listing, setListing] = useState(null);
  const [triedToSave, setTriedToSave] = useState(false);
  const [defect] = draft.defects;
  const where = { vehicleId: unit.id, ...(draft.offReport && { offReport: true }) };
  const title = `Defect on ${unitName(unit)}`;

  function describe(fields) {
    setListing(null);
    if (defect) actions.changeDefect(defect.id, fields);
    else actions.addDefect({ ...fields, ...where });
  }
  const pick = ({ item, description }) =>
    description ? describe({ itemCode: item.code, defectId: description.id }) : setListing(item);

  const descriptions = listing && (
    <Sheet flush title={listing.title} detail="What is wrong?" onClose={() => setListing(null)}>
      <DescriptionList
        slot={SLOT}
        item={listing}
        defect={defect}
        units={[unit]}
        onPick={describe}
      />
    </Sheet>
  );

  if (!defect) {
    return (
      <Screen list title={title}>
        <DefectFinder items={items} units={[unit]} onPick={pick} />
        {descriptions}
      </Screen>
    );
  }

  const item = findItem(items, defect.itemCode);
  const problem = defectProblem(defect, items, draft.units);
  const discard = () => {
    onLeave();
    actions.discard();
  };
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={recording.error} />
          <DefectFooter
            saveLabel="Record defect"
            busy={recording.isPending}
            onRemove={discard}
            onSave={() => (problem ? setTriedToSave(true) : recording.mutate())}
          />
        </>
      }
    >
      <InspectionRequired unit={unit} />
      <ClockNotice />
      <Card title={item.title}>
        <DefectForm
          slot={SLOT}
          item={item}
          defect={defect}
          units={[unit]}
          problem={triedToSave ? problem : null}
          onChangeDescription={setListing}
        />
      </Card>
      {descriptions}
    </Screen>
  );
}
