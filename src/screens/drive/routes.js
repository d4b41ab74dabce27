import { SPACING } from '../../constants/theme';

export default [
  {
    name: 'File',
    path: 'files/:fileId',
    // By default the back swipe of iOS takes 50 pt, which include the start of the scrubber.
    options: { gestureResponseDistance: SPACING.gutter },
    getComponent: () => require('./FileScreen').default,
  },
  {
    name: 'FileVersions',
    path: 'files/:fileId/versions',
    getComponent: () => require('./FileVersionsScreen').default,
  },
  {
    name: 'Folder',
    path: 'folders/:folderId',
    getComponent: () => require('./FolderScreen').default,
  },
  {
    name: 'DriveSearch',
    path: 'drive/search',
    getComponent: () => require('./DriveSearchScreen').default,
  },
  {
    name: 'SharedFiles',
    path: 'drive/shared',
    getComponent: () => require('./SharedFilesScreen').default,
  },
  {
    name: 'OfflineFiles',
    path: 'drive/offline',
    getComponent: () => require('./OfflineFilesScreen').default,
  },
  { name: 'Storage', path: 'storage', getComponent: () => require('./StorageScreen').default },
];
