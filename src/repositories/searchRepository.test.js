import * as fc from "fast-check";

import { findRecentAliquots } from "@/repositories/aliquotRepository";
import { findMatchingAliquotIds } from "@/repositories/searchRepository";
import { formatCellLabel, isSameCell, parseCellLabel } from "@/utils/cell";
import { isOverdue } from "@/utils/dueDate";
import { formatAliquotName, formatBoxPath } from "@/utils/path";
import { buildSortKey, foldText, splitSearchWords } from "@/utils/text";

import { generateInventory } from "../../dev/generateInventory";
import { dumpInventory } from "../../test/inventoryDump";
import { createTestContext } from "../../test/testContext";

const ALIQUOT_COUNT = 800;

async function loadSearchableAliquots(context) {
  const { samples } = await dumpInventory(context);
  const aliquots = await context.database.runQuery((executor) =>
    findRecentAliquots(executor, ALIQUOT_COUNT),
  );
  return aliquots.map((aliquot) => {
    const sampleBarcode = samples.find((sample) => sample.id === aliquot.sampleId).barcode;
    const path = aliquot.boxId && formatBoxPath(aliquot);
    const texts = [formatAliquotName(aliquot), aliquot.barcode, sampleBarcode, aliquot.project];
    const number = String(aliquot.number).padStart(3, "0");
    return {
      ...aliquot,
      texts: [...texts, path].filter(Boolean).map(foldText),
      nameKey: [buildSortKey(aliquot.sampleName), aliquot.sampleId, number].join("\n"),
    };
  });
}

/** The search rules, applied to every aliquot in JavaScript. */
function listExpectedIds(aliquots, { words, phrase, status, now, limit, offset }) {
  const containsText = (aliquot, text) => aliquot.texts.some((value) => value.includes(text));
  const matchesWord = (aliquot, word) =>
    containsText(aliquot, word) || isSameCell(aliquot, parseCellLabel(word) ?? {});
  const matchesStatus = (aliquot) =>
    status === "overdue" ? isOverdue(aliquot, new Date(now)) : !status || aliquot.status === status;
  const getRank = (aliquot) =>
    2 * Number(aliquot.status === "consumed") + Number(!containsText(aliquot, phrase));
  return aliquots
    .filter(
      (aliquot) => matchesStatus(aliquot) && words.every((word) => matchesWord(aliquot, word)),
    )
    .map((aliquot) => ({ id: aliquot.id, key: `${getRank(aliquot)}${aliquot.nameKey}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .slice(offset, offset + limit)
    .map(({ id }) => id);
}

function createTextArbitrary(aliquots) {
  const texts = fc.constantFrom(...aliquots).chain((aliquot) => fc.constantFrom(...aliquot.texts));
  const fragments = fc
    .tuple(texts, fc.nat(20), fc.integer({ min: 1, max: 20 }))
    .map(([text, start, length]) => text.slice(start % text.length).slice(0, length));
  const cellLabels = fc.record({ row: fc.nat(9), col: fc.nat(9) }).map(formatCellLabel);
  const parts = fc.oneof(texts, fragments, fragments, cellLabels);
  return fc.array(parts, { maxLength: 2 }).map((selected) => selected.join(" "));
}

test("returns the page that the search rules give, for rare and common words alike", async () => {
  const context = await createTestContext();
  await generateInventory(context, { aliquotCount: ALIQUOT_COUNT, seed: 1 });
  const aliquots = await loadSearchableAliquots(context);
  const queries = fc.record({
    text: createTextArbitrary(aliquots),
    status: fc.constantFrom(null, null, null, "in", "out", "overdue", "consumed"),
    offset: fc.constantFrom(0, 0, 50, 700),
  });

  const property = fc.asyncProperty(queries, async ({ text, ...filter }) => {
    const now = "2027-01-20T00:00:00.000Z";
    const query = {
      ...filter,
      words: splitSearchWords(text),
      phrase: foldText(text),
      now,
      limit: 51,
    };
    const ids = await context.database.runQuery((executor) =>
      findMatchingAliquotIds(executor, query),
    );
    expect(ids).toEqual(listExpectedIds(aliquots, query));
  });

  await fc.assert(property, { seed: 1, numRuns: 600 });
});
