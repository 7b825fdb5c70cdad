import { customType } from 'drizzle-orm/pg-core';

/** Holds the result of `buildSearchVector`. Index it with GIN. */
export const defineSearchVectorColumn = customType<{ data: string }>({
  dataType: () => 'tsvector',
});

/** Text that sorts by code point in every database locale. */
export const defineSortKeyColumn = customType<{ data: string }>({
  dataType: () => 'text collate "C"',
});
