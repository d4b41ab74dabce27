import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

// The camera reports a code many times a second. It counts again after this long out of view.
const RESCAN_DELAY_MS = 2500;
const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function Viewfinder({ onScan }) {
  // Scanning needs no touch, and expo-camera does not stop the screen from locking.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFocused = useIsFocused();
  const lastSeenTimesRef = useRef(new Map());
  const [isTorchOn, setIsTorchOn] = useState(false);

  function handleBarcode({ data: code }) {
    const lastSeenTime = lastSeenTimesRef.current.get(code) ?? 0;
    lastSeenTimesRef.current.set(code, Date.now());
    if (Date.now() - lastSeenTime > RESCAN_DELAY_MS) {
      onScan(code);
    }
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused ? (
        <CameraView
          aria-label="Ticket scanner"
          barcodeScannerSettings={SCANNER_SETTINGS}
          enableTorch={isTorchOn}
          onBarcodeScanned={handleBarcode}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <View style={styles.target} />
      <IconButton
        icon={Flashlight}
        label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
        variant={isTorchOn ? 'inverted' : 'primary'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

export default function TicketScanner({ onScan }) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user may come back from Settings with the permission changed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission) {
    return <View style={styles.viewfinder} />;
  }
  if (permission.granted) {
    return <Viewfinder onScan={onScan} />;
  }
  // Android also reports an expired “Only this time” as denied, but can ask again.
  if (!permission.canAskAgain) {
    return (
      <RowGroup>
        <Row
          icon={CameraOff}
          tint={COLORS.accent}
          title="The camera is off"
          subtitle="Open Settings to allow it, or check people in by name."
          hasChevron
          onPress={() => Linking.openSettings()}
        />
      </RowGroup>
    );
  }
  return (
    <Card tint={COLORS.accent}>
      <EmptyState
        isCompact
        icon={ScanLine}
        tint={COLORS.accent}
        title="Scan tickets"
        message="Point the camera at a QR code, or check people in by name."
        action={{ label: 'Turn on the camera', onPress: () => requestPermission() }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    overflow: 'hidden',
  },
  target: {
    width: 180,
    height: 180,
    borderWidth: 3,
    borderColor: COLORS.accent,
    borderRadius: RADII.sheet,
  },
  torchButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
