export { endpoints } from './contracts/index';
export { guessParts } from './music/guessParts';
export { parseInstrumentation } from './music/shorthand/parseInstrumentation';
