import Add from "@mui/icons-material/Add";
import { Button, Stack } from "@mui/material";
import { GST_RATES } from "@portal/domain/bookings";
import { dayInIndia } from "@portal/domain/dates";
import { percentLabel, rupees, withGst } from "@portal/domain/money";
import { ArrayInput, SelectInput, SimpleFormIterator, useSimpleFormIterator } from "react-admin";
import { useWatch } from "react-hook-form";
import { DayInput, RupeeInput } from "../../kit/inputs.jsx";
import { PersonInputs } from "../customers/PersonInputs.jsx";

export const today = () => dayInIndia(Date.now());

export const NO_OWNER_YET = [{ phone: "", name: "", email: "" }];

export const SideBySide = ({ children }) => (
  <Stack
    direction={{ xs: "column", md: "row" }}
    sx={{ columnGap: 2, width: "100%", alignItems: "flex-start" }}
  >
    {children}
  </Stack>
);

// Left to itself, a row shows its buttons only under the pointer.
const ROWS = {
  "& .RaSimpleFormIterator-action": { visibility: "visible" },
  "& .RaSimpleFormIterator-line": { pt: 1 },
};

export const Rows = ({ addLabel, ...rest }) => (
  <SimpleFormIterator
    disableClear
    fullWidth
    sx={ROWS}
    addButton={<AddRowButton label={addLabel} />}
    {...rest}
  />
);

function AddRowButton({ label }) {
  const { add } = useSimpleFormIterator();
  return (
    <Button size="small" startIcon={<Add />} onClick={() => add()}>
      {label}
    </Button>
  );
}

export const OwnersInput = () => (
  <ArrayInput source="owners" label={false} helperText={false} sx={{ m: 0 }}>
    <Rows disableReordering addLabel="Add a co-owner">
      <PersonInputs direction="row" />
    </Rows>
  </ArrayInput>
);

export function PriceInputs({ dayLabel = "Booked on" }) {
  const [price, gstRate] = useWatch({ name: ["price", "gstRate"] });
  const isPriced = [price, gstRate].every(Number.isSafeInteger);
  const rates = [...new Set([...GST_RATES, gstRate])].filter(Number.isInteger);
  return (
    <SideBySide>
      <RupeeInput
        source="price"
        label="Price before GST"
        helperText={isPriced ? `${rupees(withGst(price, gstRate))} with GST` : undefined}
      />
      <SelectInput
        source="gstRate"
        label="GST"
        choices={rates.map((id) => ({ id, name: percentLabel(id) }))}
        sx={{ mt: 1 }}
      />
      <DayInput source="bookedOn" label={dayLabel} />
    </SideBySide>
  );
}

export const PromiseInput = (props) => (
  <DayInput source="promisedPossessionOn" label="Possession date in the agreement" {...props} />
);
