export { endpoints } from './contracts/index';
