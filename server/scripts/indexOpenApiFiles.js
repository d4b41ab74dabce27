// Rewrites the references in openapi.yaml to every path and component of common.yaml and modules/.
// The request validator resolves a shared definition only when it is listed under `components`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, parseDocument } from 'yaml';

const SECTION_PATHS = {
  paths: ['paths'],
  parameters: ['components', 'parameters'],
  responses: ['components', 'responses'],
  schemas: ['components', 'schemas'],
};

const getFileUrl = (fileName) => new URL(`../openapi/${fileName}`, import.meta.url);
const readText = (fileName) => readFileSync(getFileUrl(fileName), 'utf8');

const moduleFileNames = readdirSync(getFileUrl('modules')).map((name) => `modules/${name}`);
const files = ['common.yaml', ...moduleFileNames.sort()].map((fileName) => ({
  fileName,
  content: parse(readText(fileName)),
}));

function collectReferences(section) {
  const references = {};
  for (const { fileName, content } of files) {
    for (const key of Object.keys(content[section] ?? {})) {
      if (references[key]) {
        throw new Error(`${section}.${key} in ${fileName} is already defined in another file`);
      }
      references[key] = { $ref: `${fileName}#/${section}/${key.replaceAll('/', '~1')}` };
    }
  }
  return references;
}

const document = parseDocument(readText('openapi.yaml'));
for (const [section, documentPath] of Object.entries(SECTION_PATHS)) {
  document.setIn(documentPath, document.createNode(collectReferences(section)));
}
writeFileSync(getFileUrl('openapi.yaml'), document.toString({ lineWidth: 100 }));
