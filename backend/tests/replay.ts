import fc from 'fast-check';

/**
 * Generates stamped `edits`, oldest first and with ties in `editedAt`, and `deliveries`: the same
 * edits shuffled, some of them repeated. The clientIds recur, so each run needs a new user.
 */
export function createReplayArbitrary(editArbitrary) {
  return fc.array(editArbitrary, { minLength: 1, maxLength: 8 }).chain((contents) => {
    const edits = contents.map((content, index) => ({
      ...content,
      clientId: `edit-${index}`,
      editedAt: `2027-01-11T10:0${Math.floor(index / 2)}:00Z`,
    }));
    return fc
      .array(fc.constantFrom(...edits), { maxLength: 6 })
      .chain((repeats) =>
        fc.shuffledSubarray([...edits, ...repeats], { minLength: edits.length + repeats.length }),
      )
      .map((deliveries) => ({ edits, deliveries }));
  });
}
