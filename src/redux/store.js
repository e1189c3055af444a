import { configureStore } from "@reduxjs/toolkit";
import connection from "./slice/connectionSlice";
import outbox from "./slice/outboxSlice";
import session from "./slice/sessionSlice";

export const store = configureStore({ reducer: { connection, outbox, session } });
