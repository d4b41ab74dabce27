import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Upload from 'lucide-react-native/icons/upload';
import { useFile, useFileVersions } from '../../api/files';
import DeleteItemsSheet from '../../components/drive/DeleteItemsSheet';
import { buildUploadMenuItems } from '../../components/drive/uploadMenuItems';
import UploadRow from '../../components/drive/UploadRow';
import VersionMenu from '../../components/drive/VersionMenu';
import PlayButton from '../../components/player/PlayButton';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import MenuSheet from '../../components/ui/MenuSheet';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { useFilesWithUploads, usePickAndUpload } from '../../hooks/useUploads';
import { formatByteSize } from '../../utils/byteSizes';
import { formatDayAndTime } from '../../utils/dates';
import { createVersionTrack } from '../../utils/files';
import { canEdit } from '../../utils/permissions';
import { getFirstName } from '../../utils/text';

function VersionRow({ file, version, ...rowProps }) {
  const title = `Version ${version.version}`;
  const details = [
    formatDayAndTime(version.createdAt),
    formatByteSize(version.sizeBytes),
    version.uploader && getFirstName(version.uploader),
  ];
  const leadingProps =
    file && version.mediaType === 'audio'
      ? { leadingAction: <PlayButton track={createVersionTrack(file, version)} name={title} /> }
      : { icon: Layers };
  return (
    <Row
      title={version.id === file?.versionId ? `${title} · latest` : title}
      subtitle={details.filter(Boolean).join(' · ')}
      {...leadingProps}
      {...rowProps}
    />
  );
}

export default function FileVersionsScreen({ navigation, route }) {
  const { fileId } = route.params;
  const { data: file } = useFile(fileId);
  const versionsQuery = useFileVersions(fileId);
  const items = useFilesWithUploads(versionsQuery.data, (upload) => upload.fileId === fileId);
  const pickAndUpload = usePickAndUpload();
  const { showError } = useToast();
  const sourceMenu = useSheet();
  const versionMenu = useSheet();
  const cancelSheet = useSheet();
  const isEditable = Boolean(file) && canEdit(file);

  function uploadFrom(source) {
    const destination = { fileId, usesOtherQuota: file.permission !== 'owner' };
    pickAndUpload({ source, destination }).catch(showError);
  }

  const renderVersion = (version) => (
    <VersionRow
      file={file}
      version={version}
      action={
        isEditable && file.versionCount > 1 ? (
          <IconButton
            icon={Ellipsis}
            label={`Options for version ${version.version}`}
            variant="plain"
            size={36}
            onPress={() => versionMenu.openWith(version)}
          />
        ) : null
      }
      onPress={() => navigation.push('File', { fileId, versionId: version.id })}
    />
  );

  return (
    <Screen
      header={<Header title="Version history" subtitle={file?.name} />}
      footer={
        isEditable ? <Button icon={Upload} label="Add a version" onPress={sourceMenu.open} /> : null
      }
    >
      <PagedList
        query={versionsQuery}
        items={items}
        renderItem={(item) =>
          item.isPending ? (
            <UploadRow upload={item} onCancel={() => cancelSheet.openWith([item])} />
          ) : (
            renderVersion(item)
          )
        }
      />
      <MenuSheet
        {...sourceMenu.props}
        title="Add a version"
        items={buildUploadMenuItems(uploadFrom)}
      />
      {versionMenu.value ? (
        <VersionMenu {...versionMenu.props} file={file} version={versionMenu.value} />
      ) : null}
      <DeleteItemsSheet {...cancelSheet.props} items={cancelSheet.value} />
    </Screen>
  );
}
