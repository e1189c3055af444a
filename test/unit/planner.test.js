import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import * as fc from "fast-check";
import { getBucketPeriod, hasOverlap, listBucketIndexes } from "../../common/plannerPeriods.js";
import { DAY_MS } from "../../common/time.js";
import { layoutBars } from "../../src/helpers/planner/barLayout.js";
import { layoutBlocks } from "../../src/helpers/planner/blockLayout.js";
import { packBookings, unpackBookings } from "../../src/helpers/planner/bookingCache.js";
import {
  getAllDayPeriod,
  getDayRange,
  listMonthWeeks,
  listWeekDays,
} from "../../src/helpers/planner/dayRanges.js";
import { applyQueuedWrites, listItemsOnDays, toItem } from "../../src/helpers/planner/items.js";
import { narrowToFreePart } from "../../src/helpers/planner/slots.js";
import { buildPeriod } from "../server/planner/fixtures.js";

const MONDAY = 1;
const QUARTER_HOUR_MS = 15 * 60_000;
// The clocks in Berlin go back on the last day of this week.
const WEEK_DAYS = listWeekDays("2027-10-31", MONDAY);

beforeEach(() => (process.env.TZ = "Europe/Berlin"));

function buildItem([startQuarter, quarterCount], index) {
  const toTimestamp = (quarter) =>
    new Date(Date.parse("2027-10-29") + quarter * QUARTER_HOUR_MS).toISOString();
  const period = {
    start: toTimestamp(startQuarter),
    end: toTimestamp(startQuarter + quarterCount),
  };
  return toItem("booking", { id: String(index), userId: String(index % 3), ...period });
}

/** Runs `check(items, limit)` with random items around the end of WEEK_DAYS. */
function checkLayouts(check) {
  const quarters = fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 90 }));
  const property = fc.property(
    fc.array(quarters, { maxLength: 40, size: "max" }),
    fc.integer({ min: 1, max: 5 }),
    (rows, limit) => check(rows.map(buildItem), limit),
  );
  fc.assert(property, { seed: 1 });
}

const listPairs = (values) =>
  values.flatMap((first, index) => values.slice(index + 1).map((second) => [first, second]));
const getSortedIds = (items) => items.map((item) => item.id).sort();

for (const [firstWeekday, expectedDay] of [
  [0, "2027-01-03"],
  [1, "2027-01-04"],
  [6, "2027-01-02"],
]) {
  test(`with first weekday ${firstWeekday}, the week of 8 January starts on ${expectedDay}`, () => {
    assert.equal(listWeekDays("2027-01-08", firstWeekday)[0], expectedDay);
  });
}

// In Santiago the clocks change at midnight.
for (const timeZone of ["Europe/Berlin", "America/New_York", "America/Santiago"]) {
  test(`every month's grid has consecutive days in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    for (let month = 1; month <= 12; month += 1) {
      const days = listMonthWeeks(`2027-${String(month).padStart(2, "0")}-15`, MONDAY).flat();
      const expectedDays = days.map((_, index) =>
        new Date(Date.parse(days[0]) + index * DAY_MS).toISOString().slice(0, 10),
      );
      assert.deepEqual(days, expectedDays);
    }
  });

  test(`an all-day event on 1 May covers that day alone in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.deepEqual(getDayRange({ allDay: true, ...getAllDayPeriod("2027-05-01") }), {
      firstDay: "2027-05-01",
      lastDay: "2027-05-01",
    });
  });
}

test("a night shift across the clock change follows the hour lines on both days", () => {
  const shift = toItem("booking", { start: "2027-03-27T21:00:00Z", end: "2027-03-28T04:00:00Z" });
  const blocks = ["2027-03-27", "2027-03-28"].flatMap((day) => layoutBlocks([shift], day, 2));
  assert.deepEqual(
    blocks.map((block) => `${block.startMinute / 60}–${block.endMinute / 60}`),
    ["22–24", "0–6"],
  );
});

test("an item that ends at midnight is not on the next day", () => {
  const period = { start: "2027-01-08T20:00:00+01:00", end: "2027-01-09T00:00:00+01:00" };
  assert.equal(getDayRange(period).lastDay, "2027-01-08");
});

test("each item of a day is in exactly one block", () => {
  checkLayouts((items, maxColumnCount) => {
    const blocks = layoutBlocks(items, "2027-10-31", maxColumnCount);
    assert.deepEqual(
      getSortedIds(blocks.flatMap((block) => block.items)),
      getSortedIds(listItemsOnDays(items, "2027-10-31")),
    );
  });
});

test("blocks that overlap in time stand side by side", () => {
  checkLayouts((items, maxColumnCount) => {
    for (const [first, second] of listPairs(layoutBlocks(items, "2027-10-31", maxColumnCount))) {
      if (first.endMinute <= second.startMinute || second.endMinute <= first.startMinute) continue;
      assert.equal(first.columnCount, second.columnCount);
      assert.notEqual(first.columnIndex, second.columnIndex);
    }
  });
});

test("each item of a day has a lane of its own or is counted as hidden", () => {
  checkLayouts((items, maxLaneCount) => {
    const { bars, hiddenCounts } = layoutBars(items, WEEK_DAYS, { maxLaneCount, userId: "0" });
    WEEK_DAYS.forEach((day, index) => {
      const dayBars = bars.filter((bar) => bar.firstIndex <= index && index <= bar.lastIndex);
      const laneCount = new Set(dayBars.map((bar) => bar.laneIndex)).size;
      assert.equal(laneCount + hiddenCounts[index], listItemsOnDays(items, day).length);
    });
  });
});

test("the user's own booking keeps its lane in a full cell", () => {
  const items = [buildItem([32, 4], 1), buildItem([60, 4], 0)];
  const { bars } = layoutBars(items, WEEK_DAYS, { maxLaneCount: 1, userId: "0" });
  assert.deepEqual(getSortedIds(bars.map((bar) => bar.item)), ["0"]);
});

test("the buckets of a period are exactly those that it overlaps", () => {
  const candidateIndexes = Array.from({ length: 20 }, (_, index) => index);
  const property = fc.property(
    fc.nat(100),
    fc.integer({ min: 1, max: 100 }),
    (dayIndex, dayCount) => {
      const period = { start: dayIndex * DAY_MS, end: (dayIndex + dayCount) * DAY_MS };
      assert.deepEqual(
        listBucketIndexes(period),
        candidateIndexes.filter((index) => hasOverlap(getBucketPeriod(index), period)),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

test("packed bookings unpack unchanged", () => {
  const bookings = ["ann", "bob", "ann"].map((userId, index) => ({
    id: String(index),
    title: `Title ${index}`,
    description: `Description ${index}`,
    state: "active",
    userId,
    user: { id: userId },
    resourceId: `room-${index}`,
    resource: { id: `room-${index}` },
    ...buildPeriod("10:00", "11:00"),
  }));
  assert.deepEqual(unpackBookings(packBookings(bookings)), bookings);
});

test("a partly booked hour narrows to its free part", () => {
  const bookings = [buildPeriod("09:00", "10:15"), buildPeriod("10:45", "12:00")];
  assert.deepEqual(
    narrowToFreePart(buildPeriod("10:00", "11:00"), bookings),
    buildPeriod("10:15", "10:45"),
  );
});

for (const [state, expectedTitle] of [
  ["pending", "Changed"],
  ["failed", "Stored"],
]) {
  test(`a ${state} change shows the title "${expectedTitle}"`, () => {
    const item = { ...buildItem([0, 4], 0), title: "Stored" };
    const context = { type: "booking", id: item.id, entity: { ...item, title: "Changed" } };
    const write = { state, context, request: { method: "PATCH" } };
    assert.equal(applyQueuedWrites([item], [write])[0].title, expectedTitle);
  });
}
