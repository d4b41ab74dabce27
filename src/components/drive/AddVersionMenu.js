import UploadMenu from './UploadMenu';

export default function AddVersionMenu({ file, ...sheetProps }) {
  const destination = { fileId: file.id, usesOtherQuota: file.permission !== 'owner' };
  return <UploadMenu {...sheetProps} title="Add a version" destination={destination} />;
}
