// The mini build ships without types. These are the parts of the full build's API that it has.
declare module 'xlsx/dist/xlsx.mini.min' {
  export { utils, write } from 'xlsx';
}
