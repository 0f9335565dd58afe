import Add from "@mui/icons-material/Add";
import { Button } from "@mui/material";
import { SimpleFormIterator, useSimpleFormIterator } from "react-admin";

// Left to itself, a row shows its buttons only under the pointer.
const ROWS = {
  "& .RaSimpleFormIterator-action": { visibility: "visible", mt: 1.5 },
  "& .RaSimpleFormIterator-line": { pt: 1 },
};

function AddRowButton({ label }) {
  const { add } = useSimpleFormIterator();
  return (
    <Button size="small" startIcon={<Add />} onClick={() => add()}>
      {label}
    </Button>
  );
}

/** The rows of an ArrayInput. */
export const Rows = ({ addLabel, ...rest }) => (
  <SimpleFormIterator
    disableClear
    fullWidth
    sx={ROWS}
    addButton={<AddRowButton label={addLabel} />}
    {...rest}
  />
);
