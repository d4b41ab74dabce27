import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tent from 'lucide-react-native/icons/tent';
import Trash from 'lucide-react-native/icons/trash';
import { useCampTemplates, useDeleteCampTemplate, useRenameCampTemplate } from '../../api/camps';
import { PRODUCT_TYPES } from '../../constants/productTypes';
import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../utils/text';
import ConfirmSheet from '../ui/ConfirmSheet';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import MenuSheet from '../ui/MenuSheet';
import PagedList from '../ui/PagedList';
import PromptSheet from '../ui/PromptSheet';
import Row from '../ui/Row';

export default function CampTemplateList() {
  const navigation = useNavigation();
  const templatesQuery = useCampTemplates();
  const renameTemplate = useRenameCampTemplate();
  const deleteTemplate = useDeleteCampTemplate();
  const menu = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const startCamp = (templateId) => navigation.navigate('NewLaunch', { type: 'camp', templateId });

  function renderTemplate(template) {
    const { seats, venue } = template.fields;
    return (
      <Row
        icon={Tent}
        tint={PRODUCT_TYPES.camp.tint}
        label={`Start a Camp from ${template.name}`}
        title={template.name}
        subtitle={[seats && formatCount(seats, 'seat'), venue].filter(Boolean).join(' · ')}
        onPress={() => startCamp(template.id)}
        action={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${template.name}`}
            variant="plain"
            onPress={() => menu.openWith(template)}
          />
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={templatesQuery}
        renderItem={renderTemplate}
        getSectionTitle={() => 'Start a Camp from'}
        emptyState={
          <EmptyState
            icon={Tent}
            tint={PRODUCT_TYPES.camp.tint}
            title="No Camp templates yet"
            message="Save a Camp as a template, and the next one starts with its page, price and seats."
            action={{ label: 'Start a Camp', onPress: () => startCamp() }}
          />
        }
      />
      <MenuSheet
        {...menu.props}
        title={menu.value?.name}
        items={[
          { icon: PenLine, label: 'Rename', onPress: renameSheet.open },
          { icon: Trash, label: 'Delete', isDestructive: true, onPress: deleteSheet.open },
        ]}
      />
      <PromptSheet
        {...renameSheet.props}
        title="Rename template"
        label="Name"
        initialValue={menu.value?.name}
        onSubmit={(name) => renameTemplate.mutateAsync({ id: menu.value.id, name })}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title="Delete this template?"
        message={`“${menu.value?.name}” is gone for good. Camps that started from it stay as they are.`}
        confirmLabel="Delete template"
        onConfirm={() => deleteTemplate.mutateAsync(menu.value.id)}
      />
    </>
  );
}
