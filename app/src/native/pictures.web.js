// The manipulator's own browser version resizes in script, which stalls the screen.
import { createContext, decodeImage, loadPixels } from './browser/canvas';

function draw(source, area, scale) {
  const context = createContext(Math.round(area.w * scale), Math.round(area.h * scale));
  context.imageSmoothingQuality = 'medium';
  context.scale(scale, scale);
  context.translate(area.w / 2, area.h / 2);
  context.rotate(-area.angle);
  context.drawImage(source, -area.x, -area.y);
  return toPicture(context.canvas);
}

function toPicture(source) {
  const { width, height } = source;
  return {
    width,
    height,
    draw: async (area, scale) => draw(source, area, scale),
    async toJpeg(quality) {
      const uri = source.toDataURL('image/jpeg', quality);
      return { uri, base64: uri.slice(uri.indexOf(',') + 1), width, height };
    },
    release: () => source.close?.(),
  };
}

export const openPicture = async (uri) => toPicture(await decodeImage(uri));

export const thumbnailOf = ({ uri }, side) => loadPixels(uri, side);
