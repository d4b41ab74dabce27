import { StyleSheet } from 'react-native';
import { ALL_CATEGORY, getCategoryStyle } from '../../constants/sessions';
import { filterTemplates, listCategories } from '../../utils/sessionTemplates';
import { formatCount } from '../../utils/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import Stack from '../ui/Stack';

export default function CategoryTiles({ templates, onSelect }) {
  return (
    <Stack isRow isWrapping>
      {listCategories(templates).map((category) => {
        const categoryStyle = getCategoryStyle(category);
        const countText = formatCount(filterTemplates(templates, { category }).length, 'template');
        return (
          <Card
            key={category}
            tint={categoryStyle.tint}
            label={`${category}, ${countText}`}
            onPress={() => onSelect(category)}
            style={[styles.tile, category === ALL_CATEGORY && styles.wideTile]}
          >
            <IconCircle {...categoryStyle} />
            <Stack gap="none">
              <AppText variant="subheading">{category}</AppText>
              <AppText variant="caption">{countText}</AppText>
            </Stack>
          </Card>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch', gap: 10, padding: 14 },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
});
