import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { MODEL_FILE_NAMES } from "../../server/translation/models.js";

// Builds a one-layer, 8-bit transformer in Marian's file formats. It is not trained and translates
// nothing: its weights make the real engine decode GENERATED_OUTPUT for every sentence.

export const GENERATED_OUTPUT = "generated model output";

const PIECES = ["</s>", "<unk>", "▁generated", "▁model", "▁output", "▁", "a", "b"];
const NEXT_PIECE_INDEXES = [2, 2, 3, 4, 0, 2, 2, 2];
const PIECE_TYPES = { "</s>": 3, "<unk>": 2 };
// The width of Mozilla's "base-memory" models. Pieces are one-hot from FIRST_PIECE_DIMENSION on,
// where the positional encoding is nearly constant.
const WIDTH = 384;
const FIRST_PIECE_DIMENSION = 256;
const ACTIVATION_MULTIPLIER = 4;
const ALIGNMENT = 256;
const TENSOR_TYPES = { int8: 0x101, float32: 0x404, intgemm8: 0x4101 };
const SHORTLIST_MAGIC = 0xf11a48d5013417f5n;

const MODEL_YAML = `type: transformer
dim-emb: ${WIDTH}
dim-vocabs: [${PIECES.length}, ${PIECES.length}]
enc-depth: 1
dec-depth: 1
dec-cell: ssru
tied-embeddings-all: true
transformer-decoder-autoreg: rnn
transformer-dim-ffn: ${WIDTH}
transformer-ffn-activation: relu
\0`;

const encodeUint64s = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
const encodeInt32s = (values) => Buffer.from(Int32Array.from(values).buffer);
const encodeFloats = (values) => Buffer.from(Float32Array.from(values).buffer);
const padBytes = (bytes) => Buffer.concat([bytes], Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT);

function createVector(name, value, length = WIDTH) {
  const bytes = encodeFloats(Array(length).fill(value));
  return { name, type: TENSOR_TYPES.float32, shape: [1, length], bytes };
}

/** A quantized matrix with one row for each output, and the multiplier for its input. */
function createMatrix(name, { rowCount = WIDTH, entries = [] } = {}) {
  const weights = Buffer.alloc(rowCount * WIDTH);
  for (const { row, column, value } of entries) weights[row * WIDTH + column] = value;
  const bytes = Buffer.concat([weights, encodeFloats([1])]);
  return [
    { name, type: TENSOR_TYPES.intgemm8, shape: [rowCount, WIDTH], bytes },
    createVector(`${name}_QuantMultA`, ACTIVATION_MULTIPLIER, 1),
  ];
}

function createLayerNorm(name) {
  return [createVector(`${name}_ln_scale`, 1), createVector(`${name}_ln_bias`, 0)];
}

function createZeroBlock(prefix, matrixSuffixes, layerNormSuffix) {
  const layers = matrixSuffixes.flatMap((suffix) => [
    ...createMatrix(`${prefix}_W${suffix}`),
    createVector(`${prefix}_b${suffix}`, 0),
  ]);
  return [...layers, ...createLayerNorm(`${prefix}_${layerNormSuffix}`)];
}

function createTensors() {
  const embeddings = PIECES.map((_, row) => ({
    row,
    column: FIRST_PIECE_DIMENSION + row,
    value: 1,
  }));
  const transitions = NEXT_PIECE_INDEXES.map((nextIndex, index) => ({
    row: FIRST_PIECE_DIMENSION + nextIndex,
    column: FIRST_PIECE_DIMENSION + index,
    value: 4,
  }));
  return [
    ...createMatrix("Wemb", { rowCount: PIECES.length, entries: embeddings }),
    ...["encoder_l1_self", "decoder_l1_context"].flatMap((prefix) =>
      createZeroBlock(prefix, ["q", "k", "v", "o"], "Wo"),
    ),
    ...["encoder_l1_ffn", "decoder_l1_ffn"].flatMap((prefix) =>
      createZeroBlock(prefix, ["1", "2"], "ffn"),
    ),
    ...createMatrix("decoder_l1_rnn_W", { entries: transitions }),
    ...createMatrix("decoder_l1_rnn_Wf"),
    // The forget gate is closed, so each piece depends on the previous one alone.
    createVector("decoder_l1_rnn_bf", -20),
    ...createLayerNorm("decoder_l1_rnn_ffn"),
    createVector("decoder_ff_logit_out_b", 0, PIECES.length),
    createVector("none_QuantMultA", ACTIVATION_MULTIPLIER, 1),
    {
      name: "special:model.yml",
      type: TENSOR_TYPES.int8,
      shape: [MODEL_YAML.length],
      bytes: Buffer.from(MODEL_YAML),
    },
  ];
}

function encodeModel(tensors) {
  const formatVersion = 1;
  const header = Buffer.concat([
    encodeUint64s(formatVersion, tensors.length),
    ...tensors.map(({ name, type, shape, bytes }) =>
      encodeUint64s(name.length + 1, type, shape.length, padBytes(bytes).length),
    ),
    ...tensors.map(({ name }) => Buffer.from(`${name}\0`)),
    ...tensors.map(({ shape }) => encodeInt32s(shape)),
  ]);
  const paddingLength =
    ALIGNMENT - ((header.length + BigUint64Array.BYTES_PER_ELEMENT) % ALIGNMENT);
  const data = tensors.map(({ bytes }) => padBytes(bytes));
  return Buffer.concat([
    header,
    encodeUint64s(paddingLength),
    Buffer.alloc(paddingLength),
    ...data,
  ]);
}

/** A SentencePiece ModelProto: field 1 repeats `{ piece: 1, score: 2, type: 3 }`. */
function encodeVocabulary() {
  const encodeFirstField = (bytes) => [0x0a, bytes.length, ...bytes];
  return Buffer.from(
    PIECES.flatMap((piece) =>
      encodeFirstField([
        ...encodeFirstField(Buffer.from(piece)),
        ...[0x15, ...encodeFloats([-1])],
        ...[0x18, PIECE_TYPES[piece] ?? 1],
      ]),
    ),
  );
}

/** A shortlist without entries, whose "most frequent" pieces are the whole vocabulary. */
function encodeShortlist() {
  const offsets = Array(PIECES.length + 1).fill(0);
  return encodeUint64s(SHORTLIST_MAGIC, 0, PIECES.length, 0, offsets.length, 0, ...offsets);
}

/** The content of the model's files, by the registry's key. */
export const GENERATED_MODEL_FILES = {
  model: encodeModel(createTensors()),
  lexicalShortlist: encodeShortlist(),
  vocab: encodeVocabulary(),
};

export async function writeGeneratedModel(modelDirectory, files = GENERATED_MODEL_FILES) {
  await mkdir(modelDirectory, { recursive: true });
  for (const [fileKey, content] of Object.entries(files)) {
    await writeFile(path.join(modelDirectory, MODEL_FILE_NAMES[fileKey]), content);
  }
}
