// A page for tests/browser: shows the adapters that draw, and puts the others on `window.adapters`.
import { useState } from 'react';
import { Button, Text, View } from 'react-native';
import { CardCamera, useCameraAccess } from '../../../src/native/camera';
import * as database from '../../../src/native/database';
import { DatePicker } from '../../../src/native/DatePicker';
import { deviceLocale } from '../../../src/native/locale';
import { watchConnection } from '../../../src/native/network';
import { useOfflineCopy } from '../../../src/native/offlineCopy';
import * as scan from '../../../src/native/scan';

globalThis.adapters = { ...database, ...scan, deviceLocale, watchConnection };

function Scanner() {
  const { status, openSettings } = useCameraAccess();
  const [state, setState] = useState(null);
  const [textInView, setTextInView] = useState(false);

  return (
    <View>
      <Text>Camera {state ?? status}</Text>
      <Button title="Settings" onPress={openSettings} />
      {status === 'granted' && (
        <CardCamera style={{ height: 240 }} onState={setState} onTextInView={setTextInView} />
      )}
      {textInView && <Text>Text in view</Text>}
    </View>
  );
}

export default function AdaptersPage() {
  const [day, setDay] = useState(null);
  const [scanning, setScanning] = useState(false);
  useOfflineCopy({ isShown: true, isSignedIn: window.location.search === '?reader' });
  return (
    <View>
      <DatePicker label="Day" value={day} onChange={setDay}>
        <Text>Day: {day ?? 'none'}</Text>
      </DatePicker>
      {scanning ? <Scanner /> : <Button title="Open camera" onPress={() => setScanning(true)} />}
    </View>
  );
}
