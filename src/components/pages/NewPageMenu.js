import { useNavigation } from '@react-navigation/native';
import { useAddProjectItem } from '../../api/projects';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { usePageStore } from '../../contexts/PagesContext';
import { createStarterContent } from '../../utils/pages/starters';
import MenuSheet from '../ui/MenuSheet';

/** Starts a page of the chosen kind and opens it. With `projectId`, the page joins that project. */
export default function NewPageMenu({ pageTitle, projectId, ...sheetProps }) {
  const navigation = useNavigation();
  const { createPage } = usePageStore();
  const addItem = useAddProjectItem();

  function startPage(kind) {
    const pageId = createPage(createStarterContent(kind, pageTitle));
    navigation.navigate('Page', { pageId });
    if (projectId) {
      addItem.mutate({ projectId, type: 'page', itemId: pageId });
    }
  }

  return (
    <MenuSheet
      {...sheetProps}
      title="New page"
      items={Object.entries(PAGE_KINDS).map(([kind, item]) => ({
        ...item,
        onPress: () => startPage(kind),
      }))}
    />
  );
}
