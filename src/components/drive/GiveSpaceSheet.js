import { useState } from 'react';
import { useAllocateStorage } from '../../api/storage';
import { useToast } from '../../contexts/ToastContext';
import { formatByteSize, GIGABYTE } from '../../utils/byteSizes';
import PersonSearch from '../people/PersonSearch';
import AppText from '../ui/AppText';
import ChoicePills from '../ui/ChoicePills';
import Sheet from '../ui/Sheet';

const SIZE_PRESETS_BYTES = [1, 5, 25].map((gigabytes) => gigabytes * GIGABYTE);

function GiveSpaceForm({ allocatableBytes, onClose }) {
  const sizes = [...SIZE_PRESETS_BYTES.filter((size) => size < allocatableBytes), allocatableBytes];
  const [sizeBytes, setSizeBytes] = useState(sizes[0]);
  const allocateStorage = useAllocateStorage();
  const { showToast } = useToast();

  function handleAllocated({ user }) {
    onClose();
    showToast(`${user.displayName} has ${formatByteSize(sizeBytes)} more`);
  }

  function giveSpace(invitee) {
    if (!allocateStorage.isPending) {
      allocateStorage.mutate({ ...invitee, sizeBytes }, { onSuccess: handleAllocated });
    }
  }

  return (
    <>
      <ChoicePills
        options={sizes.map((value) => ({
          value,
          label:
            value === allocatableBytes ? `All ${formatByteSize(value)}` : formatByteSize(value),
        }))}
        value={sizeBytes}
        onChange={setSizeBytes}
      />
      <PersonSearch onSelect={giveSpace}>
        <AppText variant="caption">
          Pick who gets it. You can take back whatever they haven’t filled.
        </AppText>
      </PersonSearch>
    </>
  );
}

export default function GiveSpaceSheet({ allocatableBytes, ...sheetProps }) {
  return (
    <Sheet {...sheetProps} title="Give space" isTall>
      <GiveSpaceForm allocatableBytes={allocatableBytes} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
