import type { BackupServices } from './backup';
import type { BillingServices } from './billing';
import type { CoreServices } from './core';
import type { ImageServices } from './images';
import type { SyncServices } from './sync';
import type { InterfaceServices } from './userInterface';
import type { WidgetServices } from './widgets';

/** Everything that the app needs from its platform. Each entry point supplies one. */
export type Services = CoreServices &
    InterfaceServices &
    ImageServices &
    BillingServices &
    WidgetServices &
    SyncServices &
    BackupServices;
