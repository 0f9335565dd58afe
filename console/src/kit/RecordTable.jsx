import { Tab, Tabs, Typography } from "@mui/material";
import { DataTable, List, SearchInput, useListContext } from "react-admin";

/** `tabs` maps a label to the filter that it sets. */
function FilterTabs({ tabs }) {
  const { filterValues, setFilters } = useListContext();
  const owned = new Set(Object.values(tabs).flatMap(Object.keys));
  const others = Object.fromEntries(
    Object.entries(filterValues).filter(([name]) => !owned.has(name)),
  );
  const isCurrent = (filter) =>
    [...owned].every((name) => String(filter[name]) === String(filterValues[name]));
  const current = Object.keys(tabs).find((label) => isCurrent(tabs[label])) ?? false;
  return (
    <Tabs
      value={current}
      variant="scrollable"
      onChange={(event, label) => setFilters({ ...others, ...tabs[label] })}
      sx={{ borderBottom: 1, borderColor: "divider" }}
    >
      {Object.keys(tabs).map((label) => (
        <Tab key={label} value={label} label={label} />
      ))}
    </Tabs>
  );
}

export const Col = DataTable.Col;

/** A searchable list whose children are its columns. `empty` says why there are no rows. */
export function RecordTable({
  filters = [],
  searchable = true,
  tabs,
  empty,
  rowClick,
  expand,
  children,
  ...list
}) {
  const search = searchable ? [<SearchInput key="q" source="q" alwaysOn />] : [];
  const allFilters = [...search, ...filters];
  return (
    <List
      filters={allFilters.length > 0 ? allFilters : undefined}
      perPage={25}
      exporter={false}
      empty={false}
      {...list}
    >
      {tabs && <FilterTabs tabs={tabs} />}
      <DataTable
        bulkActionButtons={false}
        rowClick={rowClick}
        expand={expand}
        sx={{ "& .RaDataTable-tableWrapper": { overflowX: "auto" } }}
        empty={
          <Typography color="textSecondary" sx={{ p: 4, textAlign: "center" }}>
            {empty}
          </Typography>
        }
      >
        {children}
      </DataTable>
    </List>
  );
}

/** The same, inside another record's page, narrowed by `filter`. */
export const NestedTable = (props) => (
  <RecordTable
    title={false}
    searchable={false}
    actions={false}
    component="div"
    disableSyncWithLocation
    storeKey={false}
    {...props}
  />
);
