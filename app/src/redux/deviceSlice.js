import { createSlice } from "@reduxjs/toolkit";

const deviceSlice = createSlice({
  name: "device",
  initialState: { activeUnitId: null, drafts: {} },
  reducers: {
    unitChosen(state, { payload: unitId }) {
      state.activeUnitId = unitId;
    },
    draftSaved(state, { payload: { key, values } }) {
      state.drafts[key] = values;
    },
    draftDiscarded(state, { payload: key }) {
      delete state.drafts[key];
    },
  },
});

export const { unitChosen, draftSaved, draftDiscarded } = deviceSlice.actions;
export default deviceSlice.reducer;
