// The package declares types for its browser entry point only.
declare module 'gdal3.js/node.js' {
  export { default } from 'gdal3.js';
}
