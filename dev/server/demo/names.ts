const GIVEN_NAMES = `Hana Tom Ravi Clara Joon Ada Iris Luca Zoë Mateo Freya Kwame Élodie Piotr Amara
  Oliver Yuki Niamh Søren Priya Ben Inês Callum Leila Dmitri Grace Tomás Ruth Emeka Sofia Gareth`.split(
  /\s+/,
);

const FAMILY_NAMES =
  `Novák Ellis Menon Weiss Park Obi Bauer Rossi Clarke García Lindqvist Mensah Moreau
  Kowalski Okafor Hughes Tanaka O’Connor Jensen Shah Fletcher Costa Reid Aziz Volkov Chen Byrne
  Abbott Price Marín Llewellyn Whitfield Nguyen Dunn Baptiste Holm Sinclair`.split(/\s+/);

/** The list lengths are coprime, so names repeat only after their product. */
export function generateName(index: number): string {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
}
