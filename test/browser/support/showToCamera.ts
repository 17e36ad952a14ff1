import type { Page } from 'playwright-core';

/** Replaces the page's camera stream with `svg`, which needs a `width` and a `height`. */
export async function showToCamera(page: Page, svg: string): Promise<void> {
  await page.evaluate(
    async (source) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const { width, height } = image;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      // A canvas stream has a new frame only after the canvas is drawn on.
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = () => Promise.resolve(canvas.captureStream());
    },
    `data:image/svg+xml,${encodeURIComponent(svg)}`,
  );
}

/** Returns a label on a package, with a bar for each "1" in `modules`. */
export function createBarcodeSvg(modules: string): string {
  const bars = [...modules].map((bit, index) =>
    bit === '1' ? `<rect x="${130 + 4 * index}" y="160" width="4" height="160"/>` : '',
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="#a9805b"/>
    <rect x="85" y="135" width="470" height="210" rx="12" fill="white"/>${bars.join('')}</svg>`;
}
