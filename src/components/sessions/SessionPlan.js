import PageEditor from '../editor/PageEditor';

export default function SessionPlan({ session, header }) {
  return <PageEditor pageId={session.planPageId} hasTitle={false} header={header} />;
}
