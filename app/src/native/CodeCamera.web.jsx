import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';
import decoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { CardCamera } from './camera';

const LOOK_EVERY_MS = 300;

// The card reader arrives only after sign-in, so this fetches just its decoder of QR codes.
async function loadDecoder() {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  const overrides = { locateFile: () => Asset.fromModule(decoderWasm).uri };
  await prepareZXingModule({ overrides, fireImmediately: true });
  return async ({ uri }) => {
    const codes = await readBarcodes(await (await fetch(uri)).blob(), { formats: ['QRCode'] });
    return codes.map((code) => code.text);
  };
}

export function CodeCamera({ style, onCodes, onError }) {
  const camera = useRef(null);
  const [state, setState] = useState('starting');
  const latest = useRef(null);
  latest.current = { onCodes, onError };

  useEffect(() => {
    let isWatching = state === 'ready';
    async function watch() {
      const decode = await loadDecoder();
      while (isWatching) {
        const texts = await decode(await camera.current.takePhoto());
        if (isWatching && texts.length > 0) latest.current.onCodes(texts);
        await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
      }
    }
    if (isWatching) watch().catch((error) => isWatching && latest.current.onError(error));
    return () => {
      isWatching = false;
    };
  }, [state]);

  return <CardCamera ref={camera} style={style} onState={setState} onError={onError} />;
}
