import { Client, type QueryConfig } from 'pg';

// PostgreSQL keeps each named statement until its connection closes.
const MAX_STATEMENT_COUNT = 2000;
// The text of a statement with more parameters depends on a row count and rarely repeats.
const MAX_PARAMETER_COUNT = 50;
// The best plan for a range or a pattern match depends on its values, which a cached plan ignores.
const UNCACHED_CONDITION_PATTERN = / (<=?|>=?|between) \$| ~ /;

const statementNames = new Map<string, string>();

function findStatementName(text: string): string | undefined {
  const canAddName = !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT;

  if (canAddName && !UNCACHED_CONDITION_PATTERN.test(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Names each statement that Drizzle sends, so PostgreSQL parses and plans it once a connection. */
export class StatementCachingClient extends Client {
  // `never` is the only return type that is assignable to every overload of `query`.
  override query(config: unknown, values?: unknown, callback?: unknown): never {
    let statement = config as QueryConfig | string;

    const isCacheable = Array.isArray(values) && values.length <= MAX_PARAMETER_COUNT;
    if (typeof statement === 'object' && isCacheable && values.length > 0) {
      statement = { ...statement, name: statement.name ?? findStatementName(statement.text) };
    }
    return super.query(statement as never, values as never, callback as never) as never;
  }
}
