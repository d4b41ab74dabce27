import { useController } from 'react-hook-form';
import { requireText, useApiForm } from '../../hooks/useApiForm';
import { getDeviceTimeZone } from '../../utils/dates';
import FormScreen from '../ui/FormScreen';
import FormTextField from '../ui/FormTextField';
import InviteesField from './InviteesField';
import RoomField from './RoomField';
import ScheduleField from './ScheduleField';

function buildRequestBody({ name, room, range, invitees }) {
  return {
    name,
    room: room?.name ?? null,
    startAt: range?.startAt.toISOString() ?? null,
    endAt: range?.endAt.toISOString() ?? null,
    timeZone: getDeviceTimeZone(),
    members: invitees?.map(({ user: _user, ...member }) => member),
  };
}

/**
 * The screen that books, duplicates or reschedules a session.
 *
 * @param {{ name: string, room: object | null, range: object | null, invitees?: object[] }}
 *   props.defaultValues Without `invitees` the form has no People section.
 * @param {(body: object) => Promise<void>} props.onSubmit
 */
export default function SessionForm({
  title,
  sessionId,
  template,
  defaultValues,
  bookingLabel,
  onSubmit,
}) {
  const form = useApiForm({
    defaultValues,
    onSubmit: (values) => onSubmit(buildRequestBody(values)),
  });
  const { control } = form;
  const { value: room, onChange: setRoom } = useController({ control, name: 'room' }).field;
  const { value: range, onChange: setRange } = useController({ control, name: 'range' }).field;

  const createChangeHandler = (setValue) => (value) => {
    form.clearErrors('root');
    setValue(value);
  };

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={template.name}
      submitLabel={range ? bookingLabel : 'Save as draft'}
    >
      <FormTextField
        control={control}
        name="name"
        label="Session name"
        placeholder="The song, the client or the day"
        rules={requireText('Give the session a name.')}
        enterKeyHint="done"
      />
      <RoomField value={room} onChange={createChangeHandler(setRoom)} />
      <ScheduleField
        value={range}
        onChange={createChangeHandler(setRange)}
        room={room}
        sessionId={sessionId}
        defaultMinutes={template.durationMinutes}
        formErrorMessage={form.errorMessage}
      />
      {defaultValues.invitees ? (
        <InviteesField control={control} suggestedRoles={template.suggestedRoles} />
      ) : null}
    </FormScreen>
  );
}
