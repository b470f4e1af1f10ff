// A page for tests/browser: shows the adapters that draw, and puts the others on `window.adapters`.
import { useRef, useState } from 'react';
import { Button, Text, View } from 'react-native';
import { CardCamera, useCameraAccess } from '../../../src/native/camera';
import * as database from '../../../src/native/database';
import { DatePicker } from '../../../src/native/DatePicker';
import { deviceLocale } from '../../../src/native/locale';
import { watchConnection } from '../../../src/native/network';
import { recognise } from '../../../src/native/recognise';
import * as scan from '../../../src/native/scan';

globalThis.adapters = { ...database, ...scan, deviceLocale, recognise, watchConnection };

function Scanner() {
  const { status, openSettings } = useCameraAccess();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [textInView, setTextInView] = useState(false);
  const [lines, setLines] = useState([]);

  async function takePhoto() {
    const result = await scan.scanPhoto(await camera.current.takePhoto());
    setLines(result.lines);
  }

  return (
    <View>
      <Text>Camera {status}</Text>
      <Button title="Settings" onPress={openSettings} />
      {status === 'granted' && (
        <CardCamera
          ref={camera}
          style={{ height: 240 }}
          active
          onState={(state) => setReady(state === 'ready')}
          onTextInView={setTextInView}
        />
      )}
      <Button title="Take photo" disabled={!ready} onPress={takePhoto} />
      {textInView && <Text>Text in view</Text>}
      {lines.map(({ text }) => (
        <Text key={text}>{text}</Text>
      ))}
    </View>
  );
}

export default function AdaptersPage() {
  const [day, setDay] = useState(null);
  const [scanning, setScanning] = useState(false);
  return (
    <View>
      <DatePicker label="Day" value={day} onChange={setDay}>
        <Text>Day: {day ?? 'none'}</Text>
      </DatePicker>
      {scanning ? <Scanner /> : <Button title="Open camera" onPress={() => setScanning(true)} />}
    </View>
  );
}
