import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStudioDraft } from '../../api/studios';
import BlockFields from '../../components/studio/BlockFields';
import FormScreen from '../../components/ui/FormScreen';
import QueryScreen from '../../components/ui/QueryScreen';
import { STUDIO_BLOCK_TYPES } from '../../constants/studio';
import { useApiForm } from '../../hooks/useApiForm';
import { useStudioEditor } from '../../hooks/useStudioEditor';
import { AppError } from '../../utils/errors';
import { convertBlockToFormValues, convertFormValuesToBlock } from '../../utils/studioBlockForms';

function BlockEditor({ draft, blockId, type }) {
  const navigation = useNavigation();
  const { saveChanges } = useStudioEditor(draft);
  const storedBlock = draft.blocks.find(({ id }) => id === blockId);
  // `draft` stays current, so a save keeps what others did to other blocks. This detects a change
  // to the edited one.
  const [baseBlock, setBaseBlock] = useState(storedBlock);

  async function saveBlock(values) {
    if (JSON.stringify(storedBlock) !== JSON.stringify(baseBlock)) {
      setBaseBlock(storedBlock);
      throw new AppError({ code: 'studio_block_changed', detail: `blockId=${blockId} changed` });
    }
    const newBlock = convertFormValuesToBlock({ id: blockId, type }, values);
    await saveChanges({
      blocks: storedBlock
        ? draft.blocks.map((block) => (block === storedBlock ? newBlock : block))
        : [...draft.blocks, newBlock],
    });
    navigation.popTo('StudioBuilder', { ownerId: draft.owner.id });
  }

  const form = useApiForm({
    defaultValues: convertBlockToFormValues(draft, storedBlock ?? { type }),
    onSubmit: saveBlock,
  });

  return (
    <FormScreen form={form} title={STUDIO_BLOCK_TYPES[type].label} submitLabel="Save to draft">
      <BlockFields type={type} draft={draft} control={form.control} />
    </FormScreen>
  );
}

/** Edits the block with `blockId`, or adds one when the draft has none with that id. */
export default function StudioBlockScreen({ route }) {
  const { ownerId, blockId, type } = route.params;
  return (
    <QueryScreen query={useStudioDraft(ownerId)} title={STUDIO_BLOCK_TYPES[type].label}>
      {(draft) => <BlockEditor key={blockId} draft={draft} blockId={blockId} type={type} />}
    </QueryScreen>
  );
}
