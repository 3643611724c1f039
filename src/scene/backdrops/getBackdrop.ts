import type { Theme } from '../../domain/themes';
import type { Shape, Size } from '../types';
import type { BackdropBuilder } from './backdropParts';
import { buildBlossomBackdrop } from './buildBlossomBackdrop';
import { buildDuskBackdrop } from './buildDuskBackdrop';
import { buildGiltBackdrop } from './buildGiltBackdrop';
import { buildGlacierBackdrop } from './buildGlacierBackdrop';
import { buildGlowBackdrop } from './buildGlowBackdrop';
import { buildTideBackdrop } from './buildTideBackdrop';
import { buildVoltBackdrop } from './buildVoltBackdrop';

const BUILDERS_BY_THEME_ID: Record<string, BackdropBuilder> = {
    dusk: buildDuskBackdrop,
    glacier: buildGlacierBackdrop,
    volt: buildVoltBackdrop,
    blossom: buildBlossomBackdrop,
    tide: buildTideBackdrop,
    gilt: buildGiltBackdrop,
};

const REFERENCE_SIZE: Size = { width: 393, height: 852 };

/** Holds one entry for each theme and target. */
const cache = new Map<string, Shape[]>();

/** Returns the theme's artwork for a canvas of the given size. Equal arguments return the same array. */
export function getBackdrop(theme: Theme, { width, height }: Size): Shape[] {
    const key = `${theme.id} ${width} ${height}`;
    const unit = Math.sqrt((width * height) / (REFERENCE_SIZE.width * REFERENCE_SIZE.height));
    const buildBackdrop = BUILDERS_BY_THEME_ID[theme.id] ?? buildGlowBackdrop;
    const backdrop = cache.get(key) ?? buildBackdrop({ width, height, unit }, theme.palette);
    cache.set(key, backdrop);
    return backdrop;
}
