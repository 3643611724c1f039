import type { HapticsService } from '../../src/services/userInterface';

export class FakeHaptics implements HapticsService {
    playedEffects: string[] = [];

    playTick = () => void this.playedEffects.push('tick');
    playSuccess = () => void this.playedEffects.push('success');
}
