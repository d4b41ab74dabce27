import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ value, onChangeText, placeholder, ...fieldProps }) {
  return (
    <TextField
      icon={Search}
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        value ? (
          <IconButton
            icon={X}
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}
