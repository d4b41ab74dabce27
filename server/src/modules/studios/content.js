import { assertCanPublishFiles } from '../../access/products.js';
import { parseLinkUrl } from '../../formats/links.js';
import { BadRequestError, NotFoundError, UnprocessableError } from '../../http/errors.js';
import * as queries from './queries.js';

/** What a studio shows until it is published. An empty banner shows the owner's name and bio. */
const STARTER_CONTENT = {
  blocks: ['banner', 'products', 'circle'].map((type) => ({ id: type, type })),
  accent: 'violet',
  font: 'montserrat',
  creditedDesignerIds: [],
};
const MEDIA_TYPES_BY_BLOCK_TYPE = { banner: 'image', soundtrack: 'audio' };
// Percent-encoding lengthens a URL, and the stored one must pass the schema at the next save.
const MAX_URL_LENGTH = 2000;

export function getDraftContent(studio) {
  return studio.draftContent ?? STARTER_CONTENT;
}

export function getLiveContent(studio) {
  return studio.liveContent ?? STARTER_CONTENT;
}

export function listVersionIds({ blocks }) {
  return blocks.map((block) => block.versionId).filter(Boolean);
}

function normalizeLink({ label, url: text }) {
  const url = parseLinkUrl(text);
  if (!url || url.length > MAX_URL_LENGTH) {
    const detail = `url must be an http, https or mailto address of at most ${MAX_URL_LENGTH} characters`;
    throw new UnprocessableError('invalid_link', detail, { url: text });
  }
  return { label, url };
}

/**
 * A block keeps the file version that was placed, so a later upload cannot change the page. An
 * editor keeps what is already on the page, and otherwise places only their own files.
 */
async function resolveVersionId(executor, { userId, block, placedBlocks }) {
  const { type, fileId, versionId } = block;
  const placedBlock = placedBlocks.find(
    (placed) =>
      placed.type === type &&
      placed.fileId === fileId &&
      (!versionId || placed.versionId === versionId)
  );
  if (placedBlock) {
    return placedBlock.versionId;
  }
  await assertCanPublishFiles(executor, { userId, fileIds: [fileId] });
  const version = await queries.selectFileVersion(executor, block);
  if (!version) {
    throw new NotFoundError(`fileId=${fileId} has no versionId=${versionId}`);
  }
  if (version.mediaType !== MEDIA_TYPES_BY_BLOCK_TYPE[type]) {
    const detail = `A block of type=${type} cannot hold mediaType=${version.mediaType}`;
    throw new UnprocessableError('wrong_media_type', detail);
  }
  return version.id;
}

/** Checks the blocks that `userId` submits, and returns them as they are stored. */
export async function normalizeBlocks(executor, { userId, studio, blocks }) {
  if (new Set(blocks.map((block) => block.id)).size < blocks.length) {
    throw new BadRequestError('blocks has a repeated id');
  }
  const placedBlocks = [...getDraftContent(studio).blocks, ...getLiveContent(studio).blocks];
  const normalizedBlocks = [];
  for (const block of blocks) {
    const { versionId: _versionId, ...normalizedBlock } = block;
    if (block.fileId) {
      normalizedBlock.versionId = await resolveVersionId(executor, { userId, block, placedBlocks });
    }
    if (block.links) {
      normalizedBlock.links = block.links.map(normalizeLink);
    }
    normalizedBlocks.push(normalizedBlock);
  }
  return normalizedBlocks;
}
