import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ShareIcon from 'lucide-react-native/icons/share';
import { COLORS } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useShareLink } from '../../hooks/useShareLink';
import { useSheet } from '../../hooks/useSheet';
import { formatUrl } from '../../utils/text';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import QrCode from '../ui/QrCode';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';

/** A public link with its three actions: copy, share and show as a QR code. */
export default function LinkActions({ url, title }) {
  const copyText = useCopyText();
  const shareLink = useShareLink();
  const qrCodeSheet = useSheet();
  const displayUrl = formatUrl(url);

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
          onPress={() => shareLink({ title, url })}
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
