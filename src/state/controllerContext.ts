import type { Services } from '../services/services';
import type { CardActions } from './cardActions';
import type { CoreStore } from './coreStore';

/** What each feature's controller is built from. */
export interface ControllerContext {
    services: Services;
    store: CoreStore;
    cardActions: CardActions;
}
