import { findAliquotsByIds } from "@/repositories/aliquotRepository";
import { findSampleSummaries } from "@/repositories/sampleRepository";
import { findMatchingAliquotIds, findMatchingBoxIds } from "@/repositories/searchRepository";
import { loadBoxesWithThumbnails } from "@/services/boxService";
import { buildOffsetPage, PAGE_QUERY_LIMIT } from "@/services/paging";
import { getTimestamp } from "@/services/serviceContext";
import { foldText, splitSearchWords } from "@/utils/text";

const MAX_BOX_OR_SAMPLE_RESULTS = 20;

async function findBoxesAndSamples(executor, context, { words, phrase }) {
  const limit = MAX_BOX_OR_SAMPLE_RESULTS;
  const boxIds = await findMatchingBoxIds(executor, { words, phrase, limit });
  return {
    boxes: await loadBoxesWithThumbnails(executor, context, boxIds),
    samples: await findSampleSummaries(executor, {
      words,
      phrase,
      order: "name",
      limit,
      offset: 0,
    }),
  };
}

/**
 * Returns a page of aliquots that match `text` and `status` ("in", "out", "overdue", "consumed" or
 * null). The first page of a search without a status also holds matching `boxes` and `samples`.
 */
export function searchInventory(context, { text, status = null, cursor = 0 }) {
  return context.database.runQuery(async (executor) => {
    const query = { words: splitSearchWords(text), phrase: foldText(text) };
    const aliquotIds = await findMatchingAliquotIds(executor, {
      ...query,
      status,
      now: getTimestamp(context),
      limit: PAGE_QUERY_LIMIT,
      offset: cursor,
    });
    const page = buildOffsetPage(await findAliquotsByIds(executor, aliquotIds), cursor);
    if (cursor > 0 || status !== null) return { ...page, boxes: [], samples: [] };
    return { ...page, ...(await findBoxesAndSamples(executor, context, query)) };
  });
}
