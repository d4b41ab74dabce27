import Upload from 'lucide-react-native/icons/upload';
import { useToast } from '../../contexts/ToastContext';
import { usePickAndUpload } from '../../hooks/useUploads';
import SessionFileList from '../drive/SessionFileList';
import AppText from '../ui/AppText';
import SectionHeader from '../ui/SectionHeader';

export default function SessionFiles({ session, header }) {
  const pickAndUpload = usePickAndUpload();
  const { showError } = useToast();

  function uploadFiles() {
    const destination = { sessionId: session.id };
    pickAndUpload({ source: 'documents', destination, isMultiple: true }).catch(showError);
  }

  return (
    <SessionFileList
      sessionId={session.id}
      header={
        <>
          {header}
          <SectionHeader
            title={session.canSeeFiles ? 'Takes and files' : 'Your takes'}
            action={{ icon: Upload, label: 'Upload', onPress: uploadFiles }}
          />
          {session.canSeeFiles ? null : (
            <AppText variant="caption">
              {session.owner.displayName} can give you access to the other files.
            </AppText>
          )}
        </>
      }
    />
  );
}
