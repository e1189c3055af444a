import { createAdapter } from "@socket.io/redis-streams-adapter";
import { Server } from "socket.io";
import { ApiError, ERRORS } from "../../common/errors.js";
import { toApiError } from "./errors.js";

const MAX_PACKET_BYTES = 256 * 1024;
export const MAX_SIMULTANEOUS_REFETCHES = 100;
const REFETCH_INTERVAL_MS = 2;
const ACCESS_EVENT = "access.changed";
const GROUP_ROOM_PREFIX = "group:";

export const getUserRoom = (userId) => `user:${userId}`;
const getGroupRoom = (groupId) => GROUP_ROOM_PREFIX + groupId;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** Makes `rooms` the only rooms of `socket` whose name starts with `prefix`. */
export function replaceRooms(socket, prefix, rooms) {
  for (const room of socket.rooms) {
    if (room.startsWith(prefix)) socket.leave(room);
  }
  socket.join(rooms);
}

function joinUserRooms(socket) {
  const { id, sessionId, groupIds } = socket.data.user;
  socket.join([getUserRoom(id), getSessionRoom(sessionId)]);
  replaceRooms(socket, GROUP_ROOM_PREFIX, groupIds.map(getGroupRoom));
}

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

  async function authorizeSocket(socket) {
    let checkedVersion;
    do {
      checkedVersion = accessVersion;
      socket.data.user = await authenticateToken(socket.handshake.auth.token);
      for (const runStep of handshakeSteps) await runStep(socket);
    } while (checkedVersion !== accessVersion);
  }

  io.use(async (socket, next) => {
    try {
      if (redis && !redis.isReady) throw new ApiError(ERRORS.unavailable);
      await authorizeSocket(socket);
      next();
    } catch (error) {
      const apiError = toApiError(error, logger);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  });

  io.on("connection", joinUserRooms);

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

  /** This process's sockets in `groupIds`. A member of several groups can count more than once. */
  function countGroupSockets(groupIds = []) {
    const { adapter, sockets } = io.of("/");
    const roomSizes = groupIds.map(
      (groupId) => adapter.rooms.get(getGroupRoom(groupId))?.size ?? 0,
    );
    return Math.min(
      sockets.size,
      roomSizes.reduce((sum, size) => sum + size, 0),
    );
  }

  /**
   * Makes the recipients' apps refetch the queries whose key starts with `queryKey`. A large audience
   * spreads its requests over `maxDelayMs`, so that they do not hold up everyone else's.
   */
  function emitChange(recipients, queryKey) {
    const socketCount = countGroupSockets(recipients.groupIds);
    const maxDelayMs =
      socketCount > MAX_SIMULTANEOUS_REFETCHES ? socketCount * REFETCH_INTERVAL_MS : undefined;
    emit(recipients, "changed", { queryKey, maxDelayMs });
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

  /**
   * Recovers from events that were lost between a commit and their emit: repeats the handshake of
   * this process's sockets, and makes their apps catch up. One socket at a time spreads the load.
   */
  async function resyncSockets() {
    for (const socket of [...io.of("/").sockets.values()]) {
      if (!socket.connected) continue;
      try {
        await authorizeSocket(socket);
        joinUserRooms(socket);
        socket.emit("resync");
      } catch {
        socket.disconnect(true);
      }
    }
  }

  return {
    io,
    addHandshakeStep,
    emit,
    emitChange,
    updateGroupMembers,
    disconnectSessions,
    resyncSockets,
  };
}
