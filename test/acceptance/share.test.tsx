import { screen } from '@testing-library/react-native';

import { buildDocument } from '../buildDocument';
import { pressButton, renderCard } from '../renderApp';

async function openShare() {
    const { services } = await renderCard(buildDocument());
    await pressButton('Share');
    return services;
}

describe('Share', () => {
    it('shares nothing until the user asks', async () => {
        expect((await openShare()).sharing.sharedFiles).toEqual([]);
    });

    it('opens the share sheet with the captured PNG', async () => {
        const services = await openShare();
        await pressButton('Share image');
        expect(services.sharing.sharedFiles).toMatchObject([
            {
                fileName: 'January reset.png',
                mimeType: 'image/png',
                content: { uri: services.rasterizer.captures[0].uri },
            },
        ]);
    });

    it('shows a message when sharing fails', async () => {
        const services = await openShare();
        services.sharing.error = new Error('No space left on device');
        await pressButton('Share image');
        expect(screen.getByText('The image couldn’t be shared')).toBeOnTheScreen();
    });
});
