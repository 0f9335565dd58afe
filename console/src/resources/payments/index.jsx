import Payments from "@mui/icons-material/PaymentsOutlined";
import { dayInIndia, dayLabel, timeLabel } from "@portal/domain/dates";
import { METHOD_LABELS } from "@portal/domain/payments";
import { FileLinkField, RupeeField, StatusChip } from "../../kit/fields.jsx";
import { projectFilter } from "../../kit/inputs.jsx";
import { Col, RecordTable } from "../../kit/RecordTable.jsx";
import { HomeLink, Lines } from "./cells.jsx";
import { Decisions } from "./Decisions.jsx";

const TABS = {
  All: {},
  "Transfers to confirm": { queue: "claims" },
  Confirming: { queue: "confirming" },
  Pending: { status: "pending" },
  Received: { status: "succeeded" },
  Failed: { status: "failed" },
};

const STAGES = {
  started: { status: "pending", label: "Started" },
  checkout: { status: "pending", label: "At the gateway" },
  succeeded: { status: "succeeded", label: "Received" },
  declined: { status: "failed", label: "Declined" },
};

function standing({ stage, isConfirming, failureReason, isReferenceShared }) {
  const chip = STAGES[stage] ?? { status: stage };
  if (isConfirming && stage !== "claimed") {
    return <Lines first={<StatusChip status="confirming" />} second={chip.label} />;
  }
  const warning = stage === "claimed" && isReferenceShared && "Reference used twice";
  return <Lines first={<StatusChip {...chip} />} second={failureReason ?? warning} />;
}

const started = ({ createdAt }) => (
  <span style={{ whiteSpace: "nowrap" }}>
    <Lines first={dayLabel(dayInIndia(createdAt))} second={timeLabel(createdAt)} />
  </span>
);

const actions = (payment) =>
  payment.status === "succeeded" ? (
    <FileLinkField source="receiptUrl" text={payment.receiptNumber} />
  ) : (
    <Decisions payment={payment} />
  );

const list = (
  <RecordTable tabs={TABS} filters={[projectFilter]} rowClick={false} empty="No payments here.">
    <Col source="createdAt" label="Started" render={started} />
    <Col label="Home" render={(payment) => <HomeLink record={payment} />} />
    <Col label="For" render={(it) => <Lines first={it.targetLabel} second={it.reference} />} />
    <Col
      label="Method"
      render={(it) => <Lines first={METHOD_LABELS[it.method]} second={it.bankReference} />}
    />
    <Col source="amount" field={RupeeField} align="right" />
    <Col label="Status" render={standing} />
    <Col label="Receipt or decision" render={actions} />
  </RecordTable>
);

export default {
  resources: [
    {
      name: "payments",
      menu: { group: "Money", order: 10, label: "Payments", icon: Payments },
      list,
    },
  ],
};
