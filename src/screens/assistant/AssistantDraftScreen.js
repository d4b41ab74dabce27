import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import CreditChip from '../../components/assistant/CreditChip';
import ReplyCard from '../../components/assistant/ReplyCard';
import RequestControls from '../../components/assistant/RequestControls';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ChoicePills from '../../components/ui/ChoicePills';
import DiscardGuard from '../../components/ui/DiscardGuard';
import ErrorText from '../../components/ui/ErrorText';
import FormTextField from '../../components/ui/FormTextField';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { PAGE_KINDS } from '../../constants/pageKinds';
import { useToast } from '../../contexts/ToastContext';
import { requireText, useApiForm } from '../../hooks/useApiForm';
import { useAssistantRequest } from '../../hooks/useAssistantRequest';
import { getErrorMessage } from '../../utils/errors';

const EXAMPLES_BY_KIND = {
  lyrics: 'A slow song about a first flat',
  titles: 'Ten titles for a winter EP',
  screenplay: 'Two sisters wait for a late train',
  releasePlan: 'A single, out in six weeks',
  checklist: 'The day before tracking drums',
  blank: 'A short bio for a festival',
};
const KIND_OPTIONS = Object.keys(EXAMPLES_BY_KIND).map((value) => ({
  value,
  label: value === 'blank' ? 'Anything else' : PAGE_KINDS[value].label,
  icon: PAGE_KINDS[value].icon,
}));

export default function AssistantDraftScreen({ navigation }) {
  const { showToast } = useToast();
  const { request, isRunning, sendRequest, stopRequest } = useAssistantRequest();
  const [kind, setKind] = useState('lyrics');
  const form = useApiForm({
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      Keyboard.dismiss();
      const result = await sendRequest({ path: '/assistant/drafts', body: { text, kind } });
      if (result && navigation.isFocused()) {
        navigation.replace('Page', { pageId: result.pageId });
      }
    },
  });

  function stopDraft() {
    stopRequest();
    if (request.replyText) {
      showToast('What it wrote so far is in your pages');
    }
  }

  const footer = (
    <>
      <ErrorText message={request?.error && getErrorMessage(request.error)} />
      <RequestControls isRunning={isRunning} onStop={stopDraft}>
        <Button icon={Sparkles} label="Write a first draft" onPress={form.submit} />
      </RequestControls>
    </>
  );

  return (
    <Screen
      hasGlow
      hasOfflineNotice={false}
      header={
        <Header>
          <CreditChip />
        </Header>
      }
      footer={footer}
    >
      <ScrollContent>
        <AppText role="heading" variant="title">
          Start with the assistant
        </AppText>
        {isRunning ? (
          <ReplyCard message={request} />
        ) : (
          <>
            <ChoicePills isScrollable options={KIND_OPTIONS} value={kind} onChange={setKind} />
            <FormTextField
              control={form.control}
              name="text"
              label="What is it about?"
              placeholder={EXAMPLES_BY_KIND[kind]}
              hint="One credit. It becomes a private page."
              rules={requireText('Describe it in a few words.')}
              maxLength={MAX_MESSAGE_LENGTH}
              multiline
            />
          </>
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={form.isDirty && !isRunning} />
    </Screen>
  );
}
