import { Alert, Box, InputAdornment, TextField, Typography } from "@mui/material";
import { dayInIndia } from "@portal/domain/dates";
import { parseRupees, percentLabel, rupees, WHOLE } from "@portal/domain/money";
import { advanceWarning, planInput, scheduleByPlan, totalShare } from "@portal/domain/plans";
import { useState } from "react";
import { ArrayInput, NumberInput, TextInput, useInput, useWrappedSource } from "react-admin";
import { useWatch } from "react-hook-form";
import { Heading } from "../../kit/Heading.jsx";
import { ChoiceInput, DayInput, RupeeInput } from "../../kit/inputs.jsx";
import { Rows } from "../bookings/inputs.jsx";
import { PlannedSchedule } from "./SchedulePreview.jsx";

const EXAMPLE_TOTAL = 1_00_00_000_00;

const TIES = {
  booking: "Days after booking",
  date: "A fixed date",
  milestone: "A milestone",
  agreement: "The agreement",
  possession: "Possession",
};

/** Typed as a percentage and held in basis points: hundredths, just as paise are of rupees. */
function ShareInput() {
  const { id, field, fieldState } = useInput({ source: "share" });
  const [typed, setTyped] = useState(null);
  return (
    <TextField
      id={id}
      label="Percentage"
      value={typed ?? (typeof field.value === "number" ? field.value / 100 : field.value)}
      error={fieldState.invalid}
      helperText={fieldState.error?.message}
      onChange={({ target: { value } }) => (
        setTyped(value),
        field.onChange(parseRupees(value) ?? value)
      )}
      onBlur={() => (setTyped(null), field.onBlur())}
      slotProps={{
        input: { endAdornment: <InputAdornment position="end">%</InputAdornment> },
        htmlInput: { inputMode: "decimal" },
      }}
    />
  );
}

function PartInputs() {
  const tie = useWatch({ name: useWrappedSource("tie") });
  return (
    <Box
      sx={{
        display: "grid",
        gridTemplateColumns: { xs: "1fr", md: "3fr 1.6fr 2.2fr 2.8fr 3fr" },
        columnGap: 1,
        width: "100%",
      }}
    >
      <TextInput source="label" label="Label" helperText={false} />
      <ShareInput />
      <RupeeInput source="amount" label="Or fixed sum" helperText={false} />
      <ChoiceInput
        source="tie"
        label="Tied to"
        values={TIES}
        helperText={false}
        sx={{ minWidth: 0, mt: 1 }}
      />
      {tie === "booking" && <NumberInput source="days" label="Days" helperText={false} />}
      {tie === "date" && <DayInput source="date" label="Date" helperText={false} />}
      {tie === "milestone" && (
        <TextInput source="milestone" label="Milestone's title" helperText={false} />
      )}
    </Box>
  );
}

function exampleOf(parts) {
  try {
    const terms = { price: EXAMPLE_TOTAL, gstRate: 0, bookedOn: dayInIndia(Date.now()) };
    const items = scheduleByPlan(parts, terms, (title) => title);
    return <PlannedSchedule items={items} warning={advanceWarning(items, EXAMPLE_TOTAL)} />;
  } catch (problem) {
    return <Alert severity="info">{problem.message}</Alert>;
  }
}

function Example() {
  const typed = useWatch({ name: "parts" }) ?? [];
  const { data: parts } = planInput.shape.parts.safeParse(typed);
  const total = totalShare(typed.filter((part) => Number.isInteger(part?.share)));
  return (
    <Box sx={{ width: "100%" }}>
      <Alert severity={total === WHOLE ? "success" : "info"} sx={{ mt: 2 }}>
        The percentages total {percentLabel(total)}
        {total !== WHOLE && ". They must reach exactly 100%"}.
      </Alert>
      {parts && (
        <Heading
          isSection
          title={`For a home of ${rupees(EXAMPLE_TOTAL)} with GST, booked today`}
        />
      )}
      {parts && exampleOf(parts)}
    </Box>
  );
}

export const PlanInputs = () => (
  <>
    <TextInput source="name" sx={{ maxWidth: 480 }} />
    <Typography color="textSecondary" sx={{ mb: 1 }}>
      Fixed sums come off the price first, and the percentages share the rest. A milestone is found
      by its title in each booking’s own tower. Editing a plan does not change bookings already
      made.
    </Typography>
    <ArrayInput source="parts" label={false}>
      <Rows addLabel="Add a part">
        <PartInputs />
      </Rows>
    </ArrayInput>
    <Example />
  </>
);
