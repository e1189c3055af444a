import assert from "node:assert/strict";
import { test } from "node:test";
import { bulkChangesSchema, MAX_BULK_USERS } from "../../common/admin.js";
import {
  createTextSchema,
  MAX_INPUT_VALUES,
  parseInput,
  validateInput,
} from "../../common/validation.js";

const ID = "0b9c1f0e-5a3d-4c7e-9f21-6d8a7b4c3e10";

test("input with too many values gets 413", () => {
  const userIds = Array(MAX_INPUT_VALUES).fill(0);
  assert.throws(() => parseInput(bulkChangesSchema, { userIds }), { status: 413 });
});

test("the largest valid request stays within the limit of values", () => {
  const userIds = Array(MAX_BULK_USERS).fill(ID);
  assert.deepEqual(parseInput(bulkChangesSchema, { userIds }).userIds, [ID]);
});

test("deeply nested input gets 400", () => {
  const userIds = JSON.parse("[".repeat(20_000) + "]".repeat(20_000));
  assert.throws(() => parseInput(bulkChangesSchema, { userIds }), { status: 400 });
});

test("text with a NUL character is invalid", () => {
  assert.equal(validateInput(createTextSchema(10), "a\0b").fields.body.code, "invalid");
});
