export { default as logins } from '../../dev/logins.json';
