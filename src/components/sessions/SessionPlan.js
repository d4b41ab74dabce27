import PageEditor from '../editor/PageEditor';

export default function SessionPlan({ session, header, mainAction }) {
  return (
    <PageEditor
      pageId={session.planPageId}
      hasTitle={false}
      header={header}
      mainAction={mainAction}
    />
  );
}
