import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import LayersPlus from 'lucide-react-native/icons/layers-plus';
import { useFile, useFileVersions } from '../../api/files';
import AddVersionMenu from '../../components/drive/AddVersionMenu';
import PendingVersions from '../../components/drive/PendingVersions';
import VersionMenu from '../../components/drive/VersionMenu';
import MiniPlayer from '../../components/player/MiniPlayer';
import PlayButton from '../../components/player/PlayButton';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { useSheet } from '../../hooks/useSheet';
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
  const sourceMenu = useSheet();
  const versionMenu = useSheet();
  const isEditable = Boolean(file) && canEdit(file);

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
        isEditable ? (
          <Button icon={LayersPlus} label="Add a version" onPress={sourceMenu.open} />
        ) : null
      }
    >
      <PagedList
        query={versionsQuery}
        header={<PendingVersions fileId={fileId} />}
        renderItem={renderVersion}
      />
      <MiniPlayer />
      {isEditable ? <AddVersionMenu {...sourceMenu.props} file={file} /> : null}
      {versionMenu.value ? (
        <VersionMenu {...versionMenu.props} file={file} version={versionMenu.value} />
      ) : null}
    </Screen>
  );
}
