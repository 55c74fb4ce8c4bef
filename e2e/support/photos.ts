import type { Page } from '@playwright/test';

/** A valid PNG of one pixel. */
export function createPhoto(name: string) {
  const base64 =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
  return { name, mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
}

/** A PNG with a gradient in `hue`, for a file picker. */
export async function createGradientPhoto(page: Page, hue: number) {
  const dataUrl = await page.evaluate((startHue) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    const gradient = context.createLinearGradient(0, 0, 800, 600);
    gradient.addColorStop(0, `hsl(${startHue} 60% 75%)`);
    gradient.addColorStop(1, `hsl(${startHue + 40} 50% 40%)`);
    context.fillStyle = gradient;
    context.fillRect(0, 0, 800, 600);
    return canvas.toDataURL();
  }, hue);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',')), 'base64');
  return { name: `photo-${hue}.png`, mimeType: 'image/png', buffer };
}
