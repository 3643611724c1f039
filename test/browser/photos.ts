import type { Page } from '@playwright/test';

/** Returns a JPEG filled with a CSS colour, or with small tiles of every hue and lightness when `fill` is `busy`. */
export async function createPhoto(page: Page, fill: string, size = { width: 900, height: 1600 }) {
    const dataUri = await page.evaluate(
        ({ fill, size }) => {
            const canvas = Object.assign(document.createElement('canvas'), size);
            const context = canvas.getContext('2d');
            const tileSide = fill === 'busy' ? 50 : Math.max(size.width, size.height);
            for (let x = 0; x < size.width; x += tileSide) {
                for (let y = 0; y < size.height; y += tileSide) {
                    context.fillStyle = fill === 'busy' ? `hsl(${x * 7 + y * 3} 90% ${(x * x + y * 13) % 101}%)` : fill;
                    context.fillRect(x, y, tileSide, tileSide);
                }
            }
            return canvas.toDataURL('image/jpeg');
        },
        { fill, size },
    );
    return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Picks `buffer` as the first background photo, from the Wallpaper screen. */
export async function pickPhoto(page: Page, buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Background photo' }).click();
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
