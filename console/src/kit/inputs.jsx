import { InputAdornment, TextField } from "@mui/material";
import { dayInIndia, instantInIndia, timeInIndia } from "@portal/domain/dates";
import { groupedRupees, parseRupees } from "@portal/domain/money";
import { useState } from "react";
import {
  AutocompleteInput,
  InputHelperText,
  ReferenceInput,
  SelectInput,
  TextInput,
  useInput,
} from "react-admin";
import { inWords } from "./fields.jsx";

/** Typed in rupees, and held in paise. Text that is not an amount is held as it is, and so refused. */
export function RupeeInput({ source, label, helperText, ...rest }) {
  const { id, field, fieldState } = useInput({ source });
  const [typed, setTyped] = useState(null);
  const shown = typeof field.value === "number" ? groupedRupees(field.value) : field.value;

  function type({ target: { value } }) {
    setTyped(value);
    field.onChange(parseRupees(value) ?? value);
  }

  return (
    <TextField
      id={id}
      name={field.name}
      label={label ?? inWords(source)}
      value={typed ?? shown}
      error={fieldState.invalid}
      helperText={<InputHelperText error={fieldState.error?.message} helperText={helperText} />}
      onChange={type}
      onBlur={() => (setTyped(null), field.onBlur())}
      slotProps={{
        input: { startAdornment: <InputAdornment position="start">₹</InputAdornment> },
        htmlInput: { inputMode: "decimal", autoComplete: "off" },
      }}
      {...rest}
    />
  );
}

const RAISED_LABEL = { inputLabel: { shrink: true } };

/** Holds `YYYY-MM-DD` text, which no time zone can shift. */
export const DayInput = (props) => <TextInput type="date" slotProps={RAISED_LABEL} {...props} />;

/** Typed in Indian time wherever the browser is, and held as an instant. */
export const InstantInput = (props) => (
  <TextInput
    type="datetime-local"
    helperText="Indian time"
    format={(instant) => (instant ? `${dayInIndia(instant)}T${timeInIndia(instant)}` : "")}
    parse={(typed) => (typed && instantInIndia(...typed.split("T")).toJSON()) || null}
    slotProps={RAISED_LABEL}
    {...props}
  />
);

/** One of `values`: a list of names, or an object of name → label. */
export function ChoiceInput({ values, ...rest }) {
  const entries = Array.isArray(values)
    ? values.map((name) => [name, inWords(name)])
    : Object.entries(values);
  return <SelectInput choices={entries.map(([id, name]) => ({ id, name }))} {...rest} />;
}

/** Picks a record by its name, searching as staff type. */
export const RecordInput = ({ source, reference, filter, ...rest }) => (
  <ReferenceInput source={source} reference={reference} filter={filter}>
    <AutocompleteInput sx={{ minWidth: 240 }} {...rest} />
  </ReferenceInput>
);

export const projectFilter = (
  <RecordInput
    key="project"
    source="projectId"
    reference="projects"
    label="Project"
    helperText={false}
    alwaysOn
  />
);
