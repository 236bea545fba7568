// A condition is `{ sql, params }`. User text only ever travels in `params`.

/** Joins the conditions with AND, skipping falsy entries. */
export function joinConditions(conditions) {
  const present = conditions.filter(Boolean);
  return {
    sql: present.map((condition) => `(${condition.sql})`).join(" AND ") || "TRUE",
    params: present.flatMap((condition) => condition.params),
  };
}

/** Requires `sqlExpression` to contain each word. Unlike LIKE, instr has no wildcards. */
export function buildContainsCondition(sqlExpression, words) {
  return joinConditions(
    words.map((word) => ({ sql: `instr(${sqlExpression}, ?)`, params: [word] })),
  );
}
