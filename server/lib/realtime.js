import { createAdapter } from "@socket.io/redis-streams-adapter";
import { Server } from "socket.io";
import { ApiError, ERRORS } from "../../common/errors.js";
import { toApiError } from "./errors.js";

const MAX_PACKET_BYTES = 256 * 1024;
const ACCESS_EVENT = "access.changed";

export const getUserRoom = (userId) => `user:${userId}`;
export const getGroupRoom = (groupId) => `group:${groupId}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The Socket.IO server. `authenticateToken(token)` returns the user or throws an ApiError. */
export function createRealtime({ authenticateToken, logger, redis }) {
  const io = new Server({
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter:
      redis &&
      createAdapter(redis, {
        streamName: "everyhand",
        channelPrefix: "everyhand",
        blockTimeInMs: 1000,
      }),
  });
  // Incremented whenever access changes. A socket is in no room during its handshake, so it would
  // miss that change; the handshake reads the user again instead.
  let accessVersion = 0;
  const handshakeSteps = [];

  io.use(async (socket, next) => {
    try {
      if (redis && !redis.isReady) throw new ApiError(ERRORS.unavailable);
      let checkedVersion;
      do {
        checkedVersion = accessVersion;
        socket.data.user = await authenticateToken(socket.handshake.auth.token);
        for (const runStep of handshakeSteps) await runStep(socket);
      } while (checkedVersion !== accessVersion);
      next();
    } catch (error) {
      const apiError = toApiError(error, logger);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  });

  io.on("connection", (socket) => {
    const { id, sessionId, groupIds } = socket.data.user;
    socket.join([getUserRoom(id), getSessionRoom(sessionId), ...groupIds.map(getGroupRoom)]);
  });

  // Events are lost while Redis is down. Apps catch up whenever their socket reconnects.
  redis?.on("reconnecting", () => io.local.disconnectSockets(true));
  io.on(ACCESS_EVENT, () => (accessVersion += 1));

  function announceAccessChange() {
    accessVersion += 1;
    if (redis) io.serverSideEmit(ACCESS_EVENT);
  }

  /** Runs `step(socket)` after authentication and before the socket connects; it may run again. */
  function addHandshakeStep(step) {
    handshakeSteps.push(step);
  }

  /** Emits once to each socket of `userIds` and of the members of `groupIds`. */
  function emit({ userIds = [], groupIds = [] }, event, payload) {
    const rooms = [...userIds.map(getUserRoom), ...groupIds.map(getGroupRoom)];
    // Socket.IO treats an empty room list as "every socket".
    if (rooms.length > 0) io.to(rooms).emit(event, payload);
  }

  /** Makes the recipients' apps refetch the queries whose key starts with `queryKey`. */
  function emitChange(recipients, queryKey) {
    emit(recipients, "changed", { queryKey });
  }

  /** Applies a committed membership change of `groupId` to open sockets. */
  function updateGroupMembers(groupId, { addedUserIds = [], removedUserIds = [] }) {
    announceAccessChange();
    const room = getGroupRoom(groupId);
    if (addedUserIds.length > 0) io.in(addedUserIds.map(getUserRoom)).socketsJoin(room);
    if (removedUserIds.length > 0) io.in(removedUserIds.map(getUserRoom)).socketsLeave(room);
    emitChange({ userIds: [...addedUserIds, ...removedUserIds] }, []);
  }

  function disconnectSessions(sessionIds) {
    if (sessionIds.length === 0) return;
    announceAccessChange();
    io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
  }

  return { io, addHandshakeStep, emit, emitChange, updateGroupMembers, disconnectSessions };
}
