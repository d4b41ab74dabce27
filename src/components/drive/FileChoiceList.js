import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useFiles } from '../../api/files';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { prependMissingItems } from '../../utils/arrays';
import { matchesSearch } from '../../utils/text';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import SearchField from '../ui/SearchField';
import FileRow from './FileRow';

/**
 * A searchable list of drive files that fills a Sheet.
 *
 * @param {object} props.filter The query parameters of `GET /files`.
 * @param {object[]} [props.localFiles] Files on the device to offer too.
 * @param {(file: object) => object} props.getRowProps
 * @param {import('react').ReactNode} [props.children] Shown below the search field.
 */
export default function FileChoiceList({ filter, localFiles = [], getRowProps, children }) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const filesQuery = useFiles({ ...filter, query: query || undefined });
  const files = prependMissingItems(
    filesQuery.data ?? [],
    localFiles.filter((file) => matchesSearch(file.name, query))
  );
  return (
    <PagedList
      query={filesQuery}
      items={files}
      header={
        <>
          <SearchField
            placeholder="Search your Drive"
            value={searchText}
            onChangeText={setSearchText}
          />
          {children}
        </>
      }
      renderItem={(file) => <FileRow file={file} label={file.name} {...getRowProps(file)} />}
      emptyState={
        <EmptyState
          isCompact
          icon={FolderOpen}
          title={query ? 'No matches' : 'Nothing to choose yet'}
          message="Upload a file from your phone."
        />
      }
    />
  );
}
