import { addHours } from "date-fns";

import { ALIQUOTS, BOXES, FREEZERS, RACKS, SAMPLES } from "@/repositories/tables";

import { createSeededRandom } from "../../dev/seededRandom";
import { dumpInventory } from "../inventoryDump";
import { createTestContext } from "../testContext";
import { CONTAINER_ACTIONS } from "./containerActions";
import { CUSTODY_ACTIONS } from "./custodyActions";
import { createModel } from "./inventoryModel";
import { SAMPLE_ACTIONS } from "./sampleActions";

// Runs seeded random sequences of every action, legal or not, on the services and on the model.
// Each test then checks one property on every recorded step. MODEL_SEED selects other sequences.

const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_COUNT = 16;
const STEP_COUNT = 150;

const ACTIONS = { ...CONTAINER_ACTIONS, ...SAMPLE_ACTIONS, ...CUSTODY_ACTIONS };
const SETUP_NAMES = ["createFreezer", "createRack", "createBox", "createBox", "createSample"];
// Creation and custody are listed more than once, so that the inventory grows and is used.
const WEIGHTED_NAMES = [
  ...Object.keys(ACTIONS),
  ...Object.keys(ACTIONS).filter((name) => name.startsWith("create")),
  ...Object.keys(CUSTODY_ACTIONS).filter((name) => name !== "deleteAliquots"),
  ...["createAliquotInNextCell", "checkOutAliquots", "returnAliquots", "moveAliquots"],
];
const TABLES = [FREEZERS, RACKS, BOXES, SAMPLES, ALIQUOTS];
const STATUS_BY_EVENT_TYPE = {
  created: "in",
  checkout: "out",
  return: "in",
  consumed: "consumed",
  deleted: "deleted",
};
const VOLUME_EVENT_TYPES = ["created", "return", "volume", "consumed"];

async function runSequence(seed) {
  const random = createSeededRandom(seed);
  const model = createModel();
  const testContext = await createTestContext();
  const context = { ...testContext, isPro: () => model.isPro, getNow: () => model.now };
  const steps = [];
  let before = await dumpInventory(context);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    model.now = addHours(model.now, random.getInteger(-2, 6));
    model.isPro = random.getFraction() < 0.8;
    const name = SETUP_NAMES[stepIndex] ?? random.pickItem(WEIGHTED_NAMES);
    const action = ACTIONS[name];
    const input = action.buildInput(model, random);
    const isAllowed = Boolean(action.isAllowed(model, input));
    const [{ value, reason: error }] = await Promise.allSettled([action.run(context, input)]);
    if (isAllowed && !error) action.apply(model, input, value);
    const after = await dumpInventory(context);
    const label = `seed ${seed}, step ${stepIndex}: ${name} ${JSON.stringify(input)}`;
    const expected = JSON.parse(JSON.stringify(model));
    steps.push({ label, name, isAllowed, error, before, after, expected });
    before = after;
  }
  return steps;
}

const steps = [];

beforeAll(async () => {
  for (let index = 0; index < SEQUENCE_COUNT; index += 1) {
    steps.push(...(await runSequence(FIRST_SEED + index)));
  }
});

/** Returns the label of the first step that breaks the property, or null. */
function findViolation(isValidStep) {
  return steps.find((step) => !isValidStep(step))?.label ?? null;
}

function isSameJson(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

function matchesModel(table, rows, records) {
  const matchesRow = (record, row) =>
    Object.entries(record).every(([field, value]) => row[table.columns[field]] === value);
  return (
    rows.length === records.length &&
    records.every((record) => rows.some((row) => matchesRow(record, row)))
  );
}

/** Returns `{ status, volume }` by aliquot id. */
function replayEvents(events) {
  const states = new Map();
  for (const event of events) {
    const state = states.get(event.aliquot_id) ?? {};
    states.set(event.aliquot_id, {
      status: STATUS_BY_EVENT_TYPE[event.type] ?? state.status,
      volume: VOLUME_EVENT_TYPES.includes(event.type) ? event.volume_after : state.volume,
    });
  }
  return states;
}

test.each(Object.keys(ACTIONS))("the sequences hold legal and illegal calls of %s", (name) => {
  const outcomes = steps.filter((step) => step.name === name).map((step) => step.isAllowed);

  expect(new Set(outcomes)).toEqual(new Set([true, false]));
});

test("the services refuse exactly the actions that the model refuses", () => {
  expect(findViolation(({ isAllowed, error }) => isAllowed === !error)).toBeNull();
});

test("every refusal names a rule, not a storage failure", () => {
  const isRuleError = (error) => error.name === "RuleError" && error.code !== "STORAGE_FAILED";

  expect(findViolation(({ error }) => !error || isRuleError(error))).toBeNull();
});

test("a refused action changes nothing", () => {
  const isValidStep = ({ error, before, after }) => !error || isSameJson(before, after);

  expect(findViolation(isValidStep)).toBeNull();
});

test("the stored records equal the model's", () => {
  const isValidStep = ({ after, expected }) =>
    TABLES.every((table) => matchesModel(table, after[table.name], expected[table.name]));

  expect(findViolation(isValidStep)).toBeNull();
});

test("no cell holds two aliquots", () => {
  const isValidStep = ({ after }) => {
    const stored = after.aliquots.filter((row) => row.status !== "consumed");
    const cellKeys = stored.map((row) => `${row.box_id} ${row.row_index} ${row.col_index}`);
    return new Set(cellKeys).size === stored.length;
  };

  expect(findViolation(isValidStep)).toBeNull();
});

test("each change logs one event per aliquot", () => {
  const isValidStep = ({ after, expected }) =>
    isSameJson(
      after.custody_events.map((row) => `${row.aliquot_id} ${row.type}`).sort(),
      expected.events.map((event) => `${event.aliquotId} ${event.type}`).sort(),
    );

  expect(findViolation(isValidStep)).toBeNull();
});

test("no earlier event changes", () => {
  const isValidStep = ({ before, after }) =>
    isSameJson(before.custody_events, after.custody_events.slice(0, before.custody_events.length));

  expect(findViolation(isValidStep)).toBeNull();
});

test("replaying an aliquot's events gives its status and volume", () => {
  const isValidStep = ({ after }) =>
    [...replayEvents(after.custody_events)].every(([aliquotId, { status, volume }]) => {
      const row = after.aliquots.find((aliquot) => aliquot.id === aliquotId);
      return row ? row.status === status && row.volume === volume : status === "deleted";
    });

  expect(findViolation(isValidStep)).toBeNull();
});
