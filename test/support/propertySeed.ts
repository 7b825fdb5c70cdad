import fc from 'fast-check';

/** Property tests get the same inputs in every run, unless `PROPERTY_SEED` selects others. */
export const PROPERTY_SEED = Number(process.env.PROPERTY_SEED ?? 2027);

fc.configureGlobal({ seed: PROPERTY_SEED });
