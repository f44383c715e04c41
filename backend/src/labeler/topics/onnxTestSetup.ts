import { runInThisContext } from 'node:vm';

// Import this first in a test that runs ONNX Runtime. Its native addon creates outputs in Node's
// main realm, so they fail its `instanceof` check against the Float32Array of Jest's sandbox.
globalThis.Float32Array = runInThisContext('Float32Array');
