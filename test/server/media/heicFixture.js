// One HEVC key frame of 128 x 64 pixels, red on the left and blue on the right, encoded by x265.
const HEVC_CONFIGURATION =
  "AQFgAAAAkAAAAAAAHvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAHpWYCaEAAQApQgEBAWAAAAMAkAAAAwAAAwAeoBAgQWWVmkkyvAWgIAAAAwAgAAADAyGiAAEAB0QBwXK0IkA=";
const HEVC_FRAME = "AAAAHygBrx2A98+A//HMH8peFzOVrsdT/9TPx5mUf1Jkar4=";
const ITEM_ID = 1;

const encodeUint16 = (value) => [(value >> 8) & 0xff, value & 0xff];
const encodeUint32 = (value) => [...encodeUint16(value >> 16), ...encodeUint16(value)];

function createBox(type, ...parts) {
  const body = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from(encodeUint32(body.length + 4)), body]);
}

const createFullBox = (type, version, ...parts) => createBox(type, [version, 0, 0, 0], ...parts);

/** A HEIC photo that is stored sideways, as an iPhone's portrait is. Upright, it is 64 x 128. */
export function createHeic() {
  const frame = Buffer.from(HEVC_FRAME, "base64");
  const fileType = createBox("ftyp", "heic", encodeUint32(0), "mif1heic");
  const frameOffset = fileType.length + 8;
  const properties = createBox(
    "ipco",
    createBox("hvcC", Buffer.from(HEVC_CONFIGURATION, "base64")),
    createFullBox("ispe", 0, encodeUint32(128), encodeUint32(64)),
    createBox("irot", [3]),
  );
  const itemId = encodeUint16(ITEM_ID);
  const extent = [...encodeUint16(1), ...encodeUint32(frameOffset), ...encodeUint32(frame.length)];
  const metadata = createFullBox(
    "meta",
    0,
    createFullBox("hdlr", 0, encodeUint32(0), "pict", Buffer.alloc(13)),
    createFullBox("pitm", 0, itemId),
    createFullBox("iloc", 0, [0x44, 0], encodeUint16(1), itemId, encodeUint16(0), extent),
    createFullBox("iinf", 0, encodeUint16(1), createFullBox("infe", 2, itemId, [0, 0], "hvc1\0")),
    createBox(
      "iprp",
      properties,
      createFullBox("ipma", 0, encodeUint32(1), itemId, [3, 0x81, 2, 0x83]),
    ),
  );
  return Buffer.concat([fileType, createBox("mdat", frame), metadata]);
}
