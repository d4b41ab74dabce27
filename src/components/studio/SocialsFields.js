import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { MAX_STUDIO_LINK_COUNT, MAX_URL_LENGTH } from '../../constants/studio';
import { EMPTY_LINK } from '../../utils/studioBlockForms';
import Button from '../ui/Button';
import Card from '../ui/Card';
import FormTextField from '../ui/FormTextField';
import IconButton from '../ui/IconButton';

/** A blank row is left out on saving, but a name without an address would be lost with it. */
function createUrlRules(index) {
  return {
    validate: (url, { links }) =>
      url.trim() !== '' || links[index].label.trim() === '' || 'Add the address.',
  };
}

export default function SocialsFields({ control }) {
  const { fields: links, append, remove } = useFieldArray({ control, name: 'links' });
  return (
    <>
      <FormTextField control={control} name="title" label="Heading" placeholder="Optional" />
      {links.map((link, index) => (
        <Card key={link.id}>
          <FormTextField
            control={control}
            name={`links.${index}.label`}
            label="Name"
            placeholder="Instagram"
            action={
              <IconButton
                icon={Trash}
                label={`Remove link ${index + 1}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            }
          />
          <FormTextField
            control={control}
            name={`links.${index}.url`}
            label="Web or email address"
            placeholder="instagram.com/you"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_URL_LENGTH}
            rules={createUrlRules(index)}
          />
        </Card>
      ))}
      <Button
        icon={Plus}
        label="Add a link"
        variant="secondary"
        isDisabled={links.length >= MAX_STUDIO_LINK_COUNT}
        onPress={() => append(EMPTY_LINK)}
      />
    </>
  );
}
