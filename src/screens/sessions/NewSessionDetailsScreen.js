import { useSessionTemplates } from '../../api/sessions';
import NewSessionForm from '../../components/sessions/NewSessionForm';
import FormSkeleton from '../../components/ui/FormSkeleton';
import QueryScreen from '../../components/ui/QueryScreen';
import { buildSessionFormValues } from '../../utils/sessionFormValues';

const TITLE = 'New session';
const UNKNOWN_TEMPLATE_ERROR = { status: 404, code: 'unknown_template' };

export default function NewSessionDetailsScreen({ route: { params } }) {
  const { data: templates, error, refetch } = useSessionTemplates();
  const data = templates?.find(({ id }) => id === params.templateId);
  const templateQuery = {
    data,
    refetch,
    error: templates && !data ? UNKNOWN_TEMPLATE_ERROR : error,
  };
  return (
    <QueryScreen query={templateQuery} title={TITLE} skeleton={<FormSkeleton />}>
      {(template) => (
        <NewSessionForm
          title={TITLE}
          template={template}
          projectId={params.projectId}
          defaultValues={{ ...buildSessionFormValues(params, template), invitees: [] }}
        />
      )}
    </QueryScreen>
  );
}
