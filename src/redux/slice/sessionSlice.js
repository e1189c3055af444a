import { createSlice } from "@reduxjs/toolkit";

const SIGNED_OUT = { status: "signedOut", userId: null, token: null, keepSignedIn: false };

const sessionSlice = createSlice({
  name: "session",
  initialState: { ...SIGNED_OUT, status: "restoring" },
  reducers: {
    sessionOpened: (state, { payload: { userId, token = null, keepSignedIn } }) => ({
      status: "signedIn",
      userId,
      token,
      keepSignedIn,
    }),
    tokenRestored(state, { payload: token }) {
      state.token = token;
    },
    sessionClosing: () => ({ ...SIGNED_OUT, status: "closing" }),
    sessionClosed: (state, { payload }) => ({ ...SIGNED_OUT, hasExpired: payload?.hasExpired }),
  },
});

export const { sessionOpened, tokenRestored, sessionClosing, sessionClosed } = sessionSlice.actions;
export default sessionSlice.reducer;
