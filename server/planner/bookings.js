import { ApiError, ERRORS } from "../../common/errors.js";
import { bookingInputSchema, canManageBooking, PLANNER_ERRORS } from "../../common/planner.js";
import { listBucketIndexes, movePeriod } from "../../common/plannerPeriods.js";
import { createFieldError } from "../../common/validation.js";
import { recordAuditEntry } from "../admin/audit.js";
import { findEveryoneGroupId } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { notifyUsers } from "../notifications/notify.js";
import {
  findBooking,
  findNextFreeStart,
  findOverlappingBooking,
  insertBooking,
  lockBooking,
  updateBooking,
} from "./bookingQueries.js";
import { mergeChanges } from "./items.js";
import { lockResource } from "./resourceQueries.js";

const SLOT_FIELDS = ["resourceId", "start", "end", "state"];

/** After the commit, makes every open app refetch `queryKeys`. */
export async function emitChangesToEveryone(transaction, realtime, queryKeys) {
  const recipients = { groupIds: [await findEveryoneGroupId(transaction)] };
  transaction.afterCommit(() => {
    for (const queryKey of queryKeys) realtime.emitChange(recipients, queryKey);
  });
}

function listBucketKeys(periods) {
  const bucketIndexes = new Set(periods.flatMap(listBucketIndexes));
  return [...bucketIndexes].map((bucketIndex) => ["planner", "bookings", "bucket", bucketIndex]);
}

/** Locks the resource of `booking`, and throws 409 with the next free slot if it is taken. */
async function requireFreeSlot(transaction, booking) {
  if (!(await lockResource(transaction, booking.resourceId))) {
    throw createFieldError("resourceId", {
      code: "resource_unavailable",
      message: "This resource can no longer be booked",
    });
  }
  if (await findOverlappingBooking(transaction, booking)) {
    const nextFreeSlot = movePeriod(booking, await findNextFreeStart(transaction, booking));
    throw new ApiError(PLANNER_ERRORS.booking_conflict, { nextFreeSlot });
  }
}

export function notifyBookingOwner(transaction, realtime, { booking, actorId }) {
  return notifyUsers(transaction, realtime, {
    userIds: [booking.userId],
    kind: booking.state === "cancelled" ? "bookingCancelled" : "bookingChanged",
    target: { type: "booking", id: booking.id },
    occurrence: String(booking.revision),
    actorId,
    title: booking.title,
  });
}

export async function createBooking(transaction, realtime, booking) {
  await requireFreeSlot(transaction, booking);
  await insertBooking(transaction, booking);
  await emitChangesToEveryone(transaction, realtime, listBucketKeys([booking]));
}

export async function changeBooking(transaction, realtime, { user, bookingId, changes }) {
  const foundBooking = requireFound(await findBooking(transaction, user.id, bookingId));
  if (!canManageBooking(user, foundBooking)) throw new ApiError(ERRORS.forbidden);
  // Removing a resource locks it before its bookings; the same order here prevents a deadlock.
  await lockResource(transaction, changes.resourceId ?? foundBooking.resourceId);
  const storedBooking = requireFound(await lockBooking(transaction, bookingId));
  const { item, changedFields } = mergeChanges(bookingInputSchema, storedBooking, changes);
  if (changedFields.length === 0) return;

  if (item.state === "active" && changedFields.some((field) => SLOT_FIELDS.includes(field))) {
    await requireFreeSlot(transaction, item);
  }
  const booking = await updateBooking(transaction, item);
  await emitChangesToEveryone(transaction, realtime, [
    ["planner", "bookings", "detail", bookingId],
    ...listBucketKeys([storedBooking, item]),
  ]);

  if (booking.userId !== user.id) {
    await notifyBookingOwner(transaction, realtime, { booking, actorId: user.id });
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: booking.state === "cancelled" ? "bookingCancelled" : "bookingUpdated",
      target: { type: "booking", id: bookingId },
      userIds: [booking.userId],
    });
  }
}
