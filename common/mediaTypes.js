const OPEN_XML = "application/vnd.openxmlformats-officedocument";
const OPEN_DOCUMENT = "application/vnd.oasis.opendocument";

/** The allowed MIME types of each kind, with their extensions; the first is the preferred one. */
const EXTENSIONS_BY_KIND = {
  image: {
    "image/jpeg": ["jpg", "jpeg", "jfif"],
    "image/png": ["png"],
    "image/gif": ["gif"],
    "image/webp": ["webp"],
    "image/avif": ["avif"],
    "image/heic": ["heic", "heif"],
    "image/tiff": ["tif", "tiff"],
    "image/bmp": ["bmp"],
  },
  video: {
    "video/mp4": ["mp4", "m4v"],
    "video/quicktime": ["mov"],
    "video/webm": ["webm"],
    "video/matroska": ["mkv"],
    "video/3gpp": ["3gp"],
  },
  // No browser plays these containers, so they are only stored and downloaded.
  legacyVideo: {
    "video/vnd.avi": ["avi"],
    "video/x-ms-asf": ["wmv"],
    "video/mpeg": ["mpg", "mpeg"],
  },
  pdf: { "application/pdf": ["pdf"] },
  document: {
    [`${OPEN_XML}.wordprocessingml.document`]: ["docx"],
    [`${OPEN_XML}.wordprocessingml.template`]: ["dotx"],
    [`${OPEN_DOCUMENT}.text`]: ["odt"],
    [`${OPEN_DOCUMENT}.text-template`]: ["ott"],
    [`${OPEN_DOCUMENT}.graphics`]: ["odg"],
    "application/vnd.ms-word.document.macroenabled.12": ["docm"],
    "application/vnd.visio": ["vsdx"],
    "application/msword": ["doc", "dot"],
    "application/rtf": ["rtf"],
  },
  spreadsheet: {
    [`${OPEN_XML}.spreadsheetml.sheet`]: ["xlsx"],
    [`${OPEN_XML}.spreadsheetml.template`]: ["xltx"],
    [`${OPEN_DOCUMENT}.spreadsheet`]: ["ods"],
    [`${OPEN_DOCUMENT}.spreadsheet-template`]: ["ots"],
    "application/vnd.ms-excel.sheet.macroenabled.12": ["xlsm"],
    "application/vnd.ms-excel": ["xls", "xlt"],
  },
  presentation: {
    [`${OPEN_XML}.presentationml.presentation`]: ["pptx"],
    [`${OPEN_XML}.presentationml.slideshow`]: ["ppsx"],
    [`${OPEN_XML}.presentationml.template`]: ["potx"],
    [`${OPEN_DOCUMENT}.presentation`]: ["odp"],
    [`${OPEN_DOCUMENT}.presentation-template`]: ["otp"],
    "application/vnd.ms-powerpoint.presentation.macroenabled.12": ["pptm"],
    "application/vnd.ms-powerpoint": ["ppt", "pps"],
  },
  text: {
    "text/plain": ["txt", "text", "md", "log", "json", "xml", "yaml", "yml"],
    "text/csv": ["csv", "tsv"],
    "text/calendar": ["ics"],
    "text/vcard": ["vcf"],
  },
};

/** One `{ kind, mimeType, extensions }` for each allowed type. */
export const MEDIA_TYPES = Object.entries(EXTENSIONS_BY_KIND).flatMap(([kind, types]) =>
  Object.entries(types).map(([mimeType, extensions]) => ({ kind, mimeType, extensions })),
);

export function findMediaType(mimeType) {
  return MEDIA_TYPES.find((type) => type.mimeType === mimeType);
}

/** The lower-case extension of `fileName` without its dot, or "". */
export function getExtension(fileName) {
  return /\.([^.]+)$/.exec(fileName)?.[1].toLowerCase() ?? "";
}

export function findMediaTypeByName(fileName) {
  const extension = getExtension(fileName);
  return MEDIA_TYPES.find((type) => type.extensions.includes(extension));
}

/** Ends `fileName` in an extension of `mimeType`. Another allowed type's extension is replaced. */
export function setExtension(fileName, mimeType) {
  const namedType = findMediaTypeByName(fileName);
  if (namedType?.mimeType === mimeType) return fileName;
  const baseName = namedType ? fileName.slice(0, fileName.lastIndexOf(".")) : fileName;
  return `${baseName}.${findMediaType(mimeType).extensions[0]}`;
}
