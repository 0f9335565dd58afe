import { colours, radii, softShadow } from "@portal/domain/look";

const fieldDefaults = {
  defaultProps: { variant: "outlined", size: "small", margin: "dense", fullWidth: true },
};

export const theme = {
  palette: {
    primary: { main: colours.action, dark: colours["action-end"] },
    secondary: { main: colours.selected },
    error: { main: colours.bad },
    warning: { main: colours.warn },
    success: { main: colours.good },
    info: { main: colours.busy },
    text: { primary: colours.ink, secondary: colours["muted-on-fill"] },
    background: { default: colours.page },
    divider: colours.hairline,
  },
  shape: { borderRadius: radii.field },
  sidebar: { width: 232, closedWidth: 52 },
  typography: {
    fontFamily: "system-ui, sans-serif",
    h5: { fontSize: 24, fontWeight: 700 },
    h6: { fontSize: 18, fontWeight: 600 },
    button: { textTransform: "none", fontWeight: 600 },
  },
  components: {
    MuiTextField: fieldDefaults,
    MuiFormControl: fieldDefaults,
    MuiAutocomplete: { defaultProps: { fullWidth: true } },
    MuiButton: { defaultProps: { disableElevation: true } },
    MuiCard: { styleOverrides: { root: { boxShadow: softShadow } } },
    MuiAppBar: {
      defaultProps: { elevation: 0 },
      styleOverrides: {
        root: {
          background: colours.page,
          color: colours.ink,
          borderBottom: `1px solid ${colours.hairline}`,
        },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { borderColor: colours.hairline, fontVariantNumeric: "tabular-nums" },
        sizeSmall: { padding: "10px 14px" },
        head: { color: colours["muted-on-fill"], fontWeight: 600 },
      },
    },
    RaLayout: {
      styleOverrides: {
        root: { minWidth: 0, "& .RaLayout-content": { minWidth: 0, padding: "8px 24px 32px" } },
      },
    },
    RaToolbar: { styleOverrides: { root: { background: "none" } } },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          margin: "0 8px",
          padding: "5px 8px",
          borderRadius: 8,
          fontSize: 14,
          "&.RaMenuItemLink-active": { background: colours.fill, fontWeight: 600 },
        },
      },
    },
  },
};
