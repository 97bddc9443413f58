import type { Details } from '@domkrat/core/api/envelope';

/** Russian text that says what happened and what to do next. */
export type CodeMessage = string | ((details: Details) => string);

export type CodeMessages<Code extends string> = Record<Code, CodeMessage>;
