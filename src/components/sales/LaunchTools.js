import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useSendAnnouncement } from '../../api/products';
import { MAX_MESSAGE_LENGTH } from '../../constants/limits';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { formatCount } from '../../utils/text';
import PromptSheet from '../ui/PromptSheet';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionHeader from '../ui/SectionHeader';

/** The rows that lead from a launch to its people, its sales and its page. */
export default function LaunchTools({ product }) {
  const { id: productId, type, isEvent, soldCount, pendingApplicationCount, blocks } = product;
  const navigation = useNavigation();
  const sendAnnouncement = useSendAnnouncement(productId);
  const { showToast } = useToast();
  const messageSheet = useSheet();
  const isCancelled = product.availability === 'cancelled';
  const getLinkProps = (routeName) => ({
    hasChevron: true,
    onPress: () => navigation.navigate(routeName, { productId }),
  });

  async function sendMessage(message) {
    await sendAnnouncement.mutateAsync(message);
    showToast('Your message is on its way');
  }

  return (
    <>
      <SectionHeader title="People" />
      <RowGroup>
        {type === 'camp' ? (
          <Row
            icon={Inbox}
            tint={COLORS.highlight}
            title="Applications"
            subtitle={`${pendingApplicationCount} to review`}
            {...getLinkProps('Applications')}
          />
        ) : null}
        {isEvent ? (
          <Row icon={Users} tint={COLORS.blue} title="Attendees" {...getLinkProps('Attendees')} />
        ) : null}
        {isEvent && !isCancelled ? (
          <Row icon={ScanLine} tint={COLORS.accent} title="Check-in" {...getLinkProps('CheckIn')} />
        ) : null}
        <Row
          icon={ReceiptText}
          tint={COLORS.success}
          title="Sales and refunds"
          {...getLinkProps('LaunchSales')}
        />
        {soldCount > 0 ? (
          <Row
            icon={Megaphone}
            tint={COLORS.pink}
            title="Message everyone"
            hasChevron
            onPress={messageSheet.open}
          />
        ) : null}
      </RowGroup>
      {isCancelled ? null : (
        <>
          <SectionHeader title="Page" />
          <RowGroup>
            <Row
              icon={PenLine}
              title="Details"
              subtitle="Title, price, date and more"
              {...getLinkProps('EditLaunch')}
            />
            <Row
              icon={LayoutTemplate}
              title="Cover and blocks"
              subtitle={
                blocks.length > 0
                  ? formatCount(blocks.length, 'block')
                  : 'Add pictures, audio and more'
              }
              {...getLinkProps('LaunchPageEditor')}
            />
          </RowGroup>
        </>
      )}
      <PromptSheet
        {...messageSheet.props}
        title="Message everyone"
        label="Message"
        hint="It goes out by email."
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        submitLabel="Send"
        onSubmit={sendMessage}
      />
    </>
  );
}
