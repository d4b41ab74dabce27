import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useSessionTemplates } from '../../api/sessions';
import TemplatePreviewSheet from '../../components/sessions/TemplatePreviewSheet';
import AppText from '../../components/ui/AppText';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import { ALL_CATEGORY, getCategoryStyle } from '../../constants/sessions';
import { useSheet } from '../../hooks/useSheet';
import { filterTemplates } from '../../utils/sessionTemplates';
import { formatMinutes } from '../../utils/sessionTimes';
import { formatCount } from '../../utils/text';

function TemplateRow({ template, onPress }) {
  const categoryStyle = getCategoryStyle(template.category);
  return (
    <Row
      {...categoryStyle}
      label={`Preview ${template.name}`}
      accessibilityHint={template.description}
      title={template.name}
      subtitle={template.description}
      hasChevron
      onPress={onPress}
    >
      <AppText variant="label" color={categoryStyle.tint}>
        {formatMinutes(template.durationMinutes)}
      </AppText>
    </Row>
  );
}

export default function SessionTemplatesScreen({ navigation, route }) {
  const { category = ALL_CATEGORY, ...formParams } = route.params ?? {};
  const templatesQuery = useSessionTemplates();
  const [query, setQuery] = useState('');
  const previewSheet = useSheet();
  const templates =
    templatesQuery.data && filterTemplates(templatesQuery.data, { category, query });
  const isAllCategories = category === ALL_CATEGORY;
  const widerSearchAction = isAllCategories
    ? { label: 'Show all templates', onPress: () => setQuery('') }
    : {
        label: 'Search all categories',
        onPress: () => navigation.setParams({ category: ALL_CATEGORY }),
      };

  return (
    <Screen
      header={
        <Header
          title={isAllCategories ? 'All categories' : category}
          subtitle={templates && formatCount(templates.length, 'template')}
        />
      }
      controls={
        <SearchField placeholder="Search templates" value={query} onChangeText={setQuery} />
      }
    >
      <PagedList
        query={templatesQuery}
        items={templates}
        getSectionTitle={isAllCategories ? (template) => template.category : undefined}
        renderItem={(template) => (
          <TemplateRow template={template} onPress={() => previewSheet.openWith(template)} />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon={SearchX}
            title="No template matches"
            message="Pick the nearest one. You can rewrite its plan."
            action={widerSearchAction}
          />
        }
      />
      <TemplatePreviewSheet
        {...previewSheet.props}
        template={previewSheet.value}
        onChoose={({ id }) =>
          navigation.navigate('NewSessionDetails', { ...formParams, templateId: id })
        }
      />
    </Screen>
  );
}
