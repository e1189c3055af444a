import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { compileFunction } from "node:vm";

// The package's own worker calls require() from an ES module and so fails on Node.js. This file
// instantiates the Emscripten build that the worker wraps.
const BUILD_PATH = "@browsermt/bergamot-translator/worker/bergamot-translator-worker";

const { resolve: resolveModule } = createRequire(import.meta.url);

/** The build imports its matrix routines from the host, and exports portable versions of them. */
function createMatrixImports(bergamot) {
  function bindExport(name) {
    return (...args) => bergamot.asm[name](...args);
  }

  return {
    int8_prepare_a: bindExport("int8PrepareAFallback"),
    int8_prepare_b: bindExport("int8PrepareBFallback"),
    int8_prepare_b_from_transposed: bindExport("int8PrepareBFromTransposedFallback"),
    int8_prepare_b_from_quantized_transposed: bindExport(
      "int8PrepareBFromQuantizedTransposedFallback",
    ),
    int8_prepare_bias: bindExport("int8PrepareBiasFallback"),
    int8_multiply_and_add_bias: bindExport("int8MultiplyAndAddBiasFallback"),
    int8_select_columns_of_b: bindExport("int8SelectColumnsOfBFallback"),
  };
}

/** Resolves to Bergamot's Emscripten module. */
export async function loadBergamot() {
  const script = await readFile(resolveModule(`${BUILD_PATH}.js`), "utf8");
  const wasmModule = await WebAssembly.compile(await readFile(resolveModule(`${BUILD_PATH}.wasm`)));
  return new Promise((resolve, reject) => {
    const bergamot = {
      instantiateWasm(imports, receiveInstance) {
        const allImports = { ...imports, wasm_gemm: createMatrixImports(bergamot) };
        WebAssembly.instantiate(wasmModule, allImports).then(receiveInstance, reject);
        return {};
      },
      onRuntimeInitialized: () => resolve(bergamot),
    };
    compileFunction(script, ["Module"])(bergamot);
  });
}
