import { UUID_PATTERN } from '../../formats/uuids.js';
import { BadRequestError } from '../../http/errors.js';

// The OpenAPI validator would buffer the file, so these rules stand in for its FileUpload schema.
const FIELD_RULES = {
  uploadId: { pattern: /^.{1,100}$/, isRequired: true },
  name: { pattern: /^.{1,200}$/su, isRequired: true },
  kind: { pattern: /^(take|stem|roll|draft|other)$/, isRequired: true },
  sizeBytes: { pattern: /^\d{1,15}$/, isRequired: true, parseText: Number },
  newFileId: { pattern: UUID_PATTERN },
  fileId: { pattern: UUID_PATTERN },
  folderId: { pattern: UUID_PATTERN },
  sessionId: { pattern: UUID_PATTERN },
  durationMs: { pattern: /^\d{1,9}$/, parseText: Number },
  markersMs: {
    pattern: /^\d{1,9}(,\d{1,9}){0,199}$/,
    parseText: (text) => text.split(',').map(Number),
  },
};

/** @param {Map<string, string>} textsByName The form fields that precede the file part. */
export function parseUploadFields(textsByName) {
  const fields = {};
  for (const [name, { pattern, isRequired, parseText = String }] of Object.entries(FIELD_RULES)) {
    const text = textsByName.get(name)?.trim().normalize('NFC') ?? '';
    if (pattern.test(text)) {
      fields[name] = parseText(text);
    } else if (isRequired || text !== '') {
      throw new BadRequestError(`${name} must precede the file part and match ${pattern}`);
    }
  }
  return fields;
}
