// Writes H.264 Baseline with uncompressed (I_PCM) macroblocks, so that no encoder is needed. The
// comments name the syntax elements of ITU-T H.264.

const MACROBLOCK_EDGE = 16;
const I_PCM_TYPE = 25;
const PROFILE_AND_LEVEL = [0x42, 0xc0, 0x33];
const NAL_HEADERS = { sequenceParameters: 0x67, pictureParameters: 0x68, idrSlice: 0x65 };

export const CODEC = `avc1.${Buffer.from(PROFILE_AND_LEVEL).toString("hex")}`;

function encodeExpGolomb(value) {
  const bits = (value + 1).toString(2);
  return "0".repeat(bits.length - 1) + bits;
}

/** Packs strings of binary digits into bytes, padded with zeros. */
function packBits(...bitStrings) {
  const octets = bitStrings.join("").match(/.{1,8}/g);
  return octets.map((octet) => parseInt(octet.padEnd(8, "0"), 2));
}

/** The AVCDecoderConfigurationRecord for `width` and `height`, which are multiples of 16. */
export function createDecoderConfiguration({ width, height }) {
  const sequenceParameters = [
    NAL_HEADERS.sequenceParameters,
    ...PROFILE_AND_LEVEL,
    ...packBits(
      // seq_parameter_set_id, log2_max_frame_num_minus4, pic_order_cnt_type, max_num_ref_frames
      ...[0, 0, 2, 1].map(encodeExpGolomb),
      "0", // gaps_in_frame_num_value_allowed_flag
      encodeExpGolomb(width / MACROBLOCK_EDGE - 1),
      encodeExpGolomb(height / MACROBLOCK_EDGE - 1),
      "11001", // frame_mbs_only, direct_8x8_inference, no cropping, no VUI, stop bit
    ),
  ];
  // CAVLC, one slice group, and zero for every other element.
  const pictureParameters = [NAL_HEADERS.pictureParameters, 0xce, 0x38, 0x80];
  return Uint8Array.from([
    ...[1, ...PROFILE_AND_LEVEL, 0xff],
    ...[0xe1, 0, sequenceParameters.length, ...sequenceParameters],
    ...[1, 0, pictureParameters.length, ...pictureParameters],
  ]);
}

// BT.601 in limited range. No sample is zero, so no emulation prevention bytes are needed.
const PLANES = [
  { step: 1, offset: 16, weights: [0.257, 0.504, 0.098] },
  { step: 2, offset: 128, weights: [-0.148, -0.291, 0.439] },
  { step: 2, offset: 128, weights: [0.439, -0.368, -0.071] },
];

function appendMacroblock(bytes, { pixels, width }, left, top) {
  for (const { step, offset, weights } of PLANES) {
    for (let y = top; y < top + MACROBLOCK_EDGE; y += step) {
      for (let x = left; x < left + MACROBLOCK_EDGE; x += step) {
        const index = (y * width + x) * 3;
        const value =
          weights[0] * pixels[index] +
          weights[1] * pixels[index + 1] +
          weights[2] * pixels[index + 2];
        bytes.push(Math.round(offset + value));
      }
    }
  }
}

/** Encodes `frame`, a `{ pixels, width, height }` in RGB, as a length-prefixed key frame. */
export function encodeKeyFrame(frame, frameIndex) {
  const bytes = [0, 0, 0, 0, NAL_HEADERS.idrSlice];
  const sliceHeader = [
    ...[0, 7, 0].map(encodeExpGolomb), // first_mb_in_slice, slice_type I, pic_parameter_set_id
    "0000", // frame_num
    encodeExpGolomb(frameIndex % 2), // idr_pic_id
    "001", // no_output_of_prior_pics_flag, long_term_reference_flag, slice_qp_delta
  ].join("");
  for (let top = 0; top < frame.height; top += MACROBLOCK_EDGE) {
    for (let left = 0; left < frame.width; left += MACROBLOCK_EDGE) {
      const isFirst = top === 0 && left === 0;
      bytes.push(...packBits(isFirst ? sliceHeader : "", encodeExpGolomb(I_PCM_TYPE)));
      appendMacroblock(bytes, frame, left, top);
    }
  }
  bytes.push(...packBits("1"));
  const packet = Buffer.from(bytes);
  packet.writeUInt32BE(packet.length - 4);
  return packet;
}
