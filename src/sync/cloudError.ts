export const CLOUD_ERROR_CODES = [
    'offline',
    'signedOut',
    'noDirectory',
    'storageFull',
    'accessLost',
    'accountChanged',
    'cancelled',
] as const;
export type CloudErrorCode = (typeof CLOUD_ERROR_CODES)[number];

/** A failure that ends a sync, as opposed to the failure of one file. */
export class CloudError extends Error {
    readonly code: CloudErrorCode;

    constructor(code: CloudErrorCode, options?: ErrorOptions) {
        super(`The cloud directory failed with code=${code}`, options);
        this.name = 'CloudError';
        this.code = code;
    }
}
