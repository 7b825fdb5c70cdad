export { endpoints } from './contracts/index';
export { parseInstrumentation } from './music/shorthand/parseInstrumentation';
