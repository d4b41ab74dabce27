import { useSheet } from '../../hooks/useSheet';
import { usePendingUploads } from '../../hooks/useUploads';
import RowGroup from '../ui/RowGroup';
import DeleteItemsSheet from './DeleteItemsSheet';
import UploadRow from './UploadRow';

/** The new versions of a file that are still in the upload queue. */
export default function PendingVersions({ fileId }) {
  const uploads = usePendingUploads().filter((upload) => upload.fileId === fileId);
  const cancelSheet = useSheet();
  return (
    <>
      {uploads.length > 0 ? (
        <RowGroup>
          {uploads.map((upload) => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onCancel={() => cancelSheet.openWith([upload])}
            />
          ))}
        </RowGroup>
      ) : null}
      <DeleteItemsSheet {...cancelSheet.props} items={cancelSheet.value} />
    </>
  );
}
