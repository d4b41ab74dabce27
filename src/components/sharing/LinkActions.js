import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ShareIcon from 'lucide-react-native/icons/share';
import { Share } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import QrCode from '../ui/QrCode';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

/** A public link with its three actions: copy, share and show as a QR code. */
export default function LinkActions({ url, title }) {
  const copyText = useCopyText();
  const { showError } = useToast();
  const qrCodeSheet = useSheet();
  const displayUrl = url.replace(/^https?:\/\//, '');

  return (
    <Stack>
      <AppText color={COLORS.primaryText} numberOfLines={2} selectable>
        {displayUrl}
      </AppText>
      <Stack isRow gap="sm">
        <Button
          icon={Copy}
          label="Copy"
          accessibilityLabel="Copy link"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => copyText(url, 'Link copied')}
        />
        <Button
          icon={ShareIcon}
          label="Share"
          accessibilityLabel="Share link"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => Share.share({ title, message: url }).catch(showError)}
        />
        <IconButton icon={QrCodeIcon} label="Show QR code" onPress={qrCodeSheet.open} />
      </Stack>
      <Sheet {...qrCodeSheet.props} title={title}>
        <QrCode value={url} label={`QR code for ${title}`} size={260} />
        <AppText variant="caption" isCentered>
          {displayUrl}
        </AppText>
      </Sheet>
    </Stack>
  );
}
