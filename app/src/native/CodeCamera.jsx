import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useInForeground } from './useInForeground';

// The library makes a new output whenever this list is a new one.
const FORMATS = ['qr-code'];

/** Gives `onCodes` the texts of the QR codes in view, for as long as there are any. */
export function CodeCamera({ style, onCodes, onError }) {
  const device = useCameraDevice('back');
  const isActive = useInForeground();
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      const texts = codes.map((code) => code.rawValue).filter(Boolean);
      if (texts.length > 0) onCodes(texts);
    },
    // A frame that cannot be read is followed by the next.
    onError() {},
  });
  return (
    <View style={style}>
      {device && (
        <Camera
          style={StyleSheet.absoluteFill}
          {...{ device, isActive, onError }}
          outputs={[output]}
        />
      )}
    </View>
  );
}
