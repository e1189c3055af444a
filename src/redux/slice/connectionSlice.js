import { createSlice } from "@reduxjs/toolkit";

const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => ({ isOnline }),
  },
});

export const { connectionChanged } = connectionSlice.actions;
export default connectionSlice.reducer;
