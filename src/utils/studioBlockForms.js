import { DEFAULT_CIRCLE_TEXT } from '../constants/studio';

export const EMPTY_LINK = { label: '', url: '' };

/** Shows a plain email address without the scheme that the server added. */
function convertLinkToFormValues({ label = '', url }) {
  return { label, url: url.replace(/^mailto:(?=[^/?,]+$)/, '') };
}

export function convertBlockToFormValues(studio, block) {
  const { type, fileId = null, versionId, links = [] } = block;
  const defaultText = { banner: studio.bio, circle: DEFAULT_CIRCLE_TEXT }[type] ?? '';
  return {
    title: block.title ?? '',
    text: block.text ?? defaultText,
    file: { fileId, versionId, path: studio.mediaByVersionId[versionId]?.path ?? null },
    hiddenProductIds: block.hiddenProductIds ?? [],
    links: links.length > 0 ? links.map(convertLinkToFormValues) : [EMPTY_LINK],
  };
}

export function convertFormValuesToBlock({ id, type }, values) {
  const { fileId, versionId } = values.file;
  const fileFields = fileId && { fileId, versionId };
  const text = values.text.trim();
  const links = values.links
    .map(({ label, url }) => ({ label: label.trim(), url: url.trim() }))
    .filter(({ url }) => url !== '');
  const fieldsByType = {
    banner: { text, ...fileFields },
    soundtrack: fileFields,
    products: { hiddenProductIds: values.hiddenProductIds },
    circle: { text },
    socials: { links },
  };
  return { id, type, title: values.title.trim(), ...fieldsByType[type] };
}
