import {
  Card,
  Tab,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TablePagination,
  TableRow,
  Tabs,
} from "@mui/material";
import { useState } from "react";
import { DropRow, STATES } from "./DropRow.jsx";

const PER_PAGE = 25;

export function DropPreview({ rows, booked, dropped }) {
  const [view, setView] = useState({ state: "all", page: 0, touched: [] });
  const inState = (state) => rows.filter((row) => state === "all" || row.state === state);
  // A row that is being corrected stays in view, though its state has changed.
  const listed = rows.filter(
    (row) => ["all", row.state].includes(view.state) || view.touched.includes(row.key),
  );
  const page = Math.min(view.page, Math.max(0, Math.ceil(listed.length / PER_PAGE) - 1));

  function change({ key }, changes) {
    setView({ ...view, touched: [...view.touched, key] });
    dropped.change(key, changes);
  }

  return (
    <Card>
      <Tabs
        value={view.state}
        onChange={(event, state) => setView({ state, page: 0, touched: [] })}
      >
        {["all", "unsure", "refused", "ready"].map((state) => (
          <Tab
            key={state}
            value={state}
            label={`${STATES[state]?.label ?? "All"} (${inState(state).length})`}
          />
        ))}
      </Tabs>
      <Table aria-label="Preview" sx={{ "& td": { py: 1.5 } }}>
        <TableHead>
          <TableRow>
            {["File", "Goes to", "As", "State"].map((title, index) => (
              <TableCell key={title} colSpan={index === 3 ? 2 : 1}>
                {title}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {listed.slice(page * PER_PAGE, (page + 1) * PER_PAGE).map((row) => (
            <DropRow
              key={row.key}
              row={row}
              booked={booked}
              onChange={(changes) => change(row, changes)}
              onRemove={() => dropped.remove([row])}
            />
          ))}
        </TableBody>
      </Table>
      <TablePagination
        component="div"
        count={listed.length}
        page={page}
        rowsPerPage={PER_PAGE}
        rowsPerPageOptions={[]}
        onPageChange={(event, next) => setView({ ...view, page: next })}
      />
    </Card>
  );
}
