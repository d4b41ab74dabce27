import { useAssistantAvailability } from '../../hooks/useAssistantAvailability';
import Button from '../ui/Button';
import Composer from '../ui/Composer';
import Stack from '../ui/Stack';
import RequestControls from './RequestControls';

const REFINEMENTS = [
  { style: 'tighten', label: 'Tighten' },
  { style: 'warm', label: 'Warm' },
  { style: 'visual', label: 'More visual' },
];

/**
 * @param {object} props.chat From useAssistantChat.
 * @param {(refinement: { style: string, label: string }) => void} [props.onRefine] Omitted when
 *   there is no page that the user may edit.
 */
export default function ChatControls({ chat, placeholder, onRefine, onNavigate }) {
  const availability = useAssistantAvailability();
  return (
    <>
      <RequestControls isRunning={chat.isRunning} onStop={chat.stopRequest} onNavigate={onNavigate}>
        {onRefine ? (
          <Stack isRow isWrapping gap="sm">
            {REFINEMENTS.map((refinement) => (
              <Button
                key={refinement.style}
                label={refinement.label}
                variant="secondary"
                isCompact
                isFlexible
                onPress={() => onRefine(refinement)}
              />
            ))}
          </Stack>
        ) : null}
      </RequestControls>
      {availability === 'noModel' ? null : (
        <Composer
          placeholder={placeholder}
          isDisabled={chat.isRunning || availability !== 'available'}
          onSend={chat.askQuestion}
        />
      )}
    </>
  );
}
