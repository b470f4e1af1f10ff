import jsQR from 'jsqr';

self.onmessage = ({ data: pixels }) => {
  self.postMessage(jsQR(pixels.data, pixels.width, pixels.height)?.data);
};
