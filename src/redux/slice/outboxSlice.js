import { createSlice } from "@reduxjs/toolkit";

/** Mirrors the outbox for rendering. `uploadProgress` maps a file id to a fraction from 0 to 1. */
const outboxSlice = createSlice({
  name: "outbox",
  initialState: { writes: [], uploadProgress: {} },
  reducers: {
    writesChanged(state, { payload: writes }) {
      state.writes = writes;
      if (writes.length === 0) state.uploadProgress = {};
    },
    uploadProgressed(state, { payload: { fileId, fraction } }) {
      state.uploadProgress[fileId] = fraction;
    },
  },
});

export const selectUnsentWrites = (state) =>
  state.outbox.writes.filter((write) => write.state !== "sent");

export const { writesChanged, uploadProgressed } = outboxSlice.actions;
export default outboxSlice.reducer;
